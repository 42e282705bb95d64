import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';

import { RestoreSteps } from './RestoreSteps';
import type { RestoreFlow } from './use-restore';

export function RestoreSheet({ restore }: { restore: RestoreFlow }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('backup.restore.sheetTitle')}
      isOpen={restore.state !== undefined}
      onClose={restore.close}
    >
      <RestoreSteps restore={restore} />
    </BottomSheet>
  );
}
