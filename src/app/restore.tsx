import { useLocalSearchParams } from 'expo-router';

import { NotFoundPage } from '@/components/NotFoundPage';
import { findIncomingFileUri } from '@/lib/import-export/routy/incoming-files';
import { RestoreScreen } from '@/screens/restore/RestoreScreen';

export default function RestoreRoute() {
  const uri = findIncomingFileUri(useLocalSearchParams<{ fileId?: string }>().fileId);
  return uri === undefined ? <NotFoundPage /> : <RestoreScreen uri={uri} />;
}
