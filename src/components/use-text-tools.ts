import { useTranslation } from 'react-i18next';

import type { TextTools } from '@/i18n/describe-schedule';
import { useFormatter } from '@/i18n/use-formatter';

export function useTextTools(): TextTools {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return { t, formatter };
}
