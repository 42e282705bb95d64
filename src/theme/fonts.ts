import Ionicons from '@expo/vector-icons/Ionicons';

import { FONT } from './tokens';

export const FONT_SOURCES = {
  ...Ionicons.font,
  [FONT.regular]: require('@assets/fonts/PretendardJP-Regular.otf'),
  [FONT.semiBold]: require('@assets/fonts/PretendardJP-SemiBold.otf'),
  [FONT.bold]: require('@assets/fonts/PretendardJP-Bold.otf'),
};
