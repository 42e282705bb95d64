import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { describeBackupProblem } from '@/i18n/describe-backup-problem';
import type { BackupProblem } from '@/lib/import-export/routy/backup-error';
import { CORNER, createThemedStyles, SPACE } from '@/theme';

import { RestorePreview } from './RestorePreview';
import type { RestoreFlow } from './use-restore';

/** The current step of a restore. The parent spaces the children. */
export function RestoreSteps({ restore }: { restore: RestoreFlow }) {
  const { state } = restore;
  if (!state) return null;
  if (state.step === 'checking') return <CheckProgress ratio={state.ratio} />;
  if (state.step === 'refused') {
    return <Refusal problem={state.problem} onPickFile={restore.pickFile} />;
  }
  return (
    <RestorePreview
      backup={state.backup}
      isRestoring={state.step === 'restoring'}
      failure={state.failure}
      onReplace={() => restore.replace(state.backup)}
      onCancel={restore.close}
    />
  );
}

function CheckProgress({ ratio }: { ratio: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.floor(ratio * 100);
  return (
    <Card isPadded>
      <View
        accessible
        role="progressbar"
        aria-label={t('backup.restore.checking')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.message}
      >
        <Text variant="figure" isTabular>
          {t('backup.percent', { percent })}
        </Text>
        <ProgressBar ratio={ratio} style={styles.bar} />
        <Text variant="subtitle" color="onSurfaceVariant" align="center">
          {t('backup.restore.checking')}
        </Text>
      </View>
    </Card>
  );
}

function Refusal({ problem, onPickFile }: { problem: BackupProblem; onPickFile: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Card isPadded>
        <View accessible role="alert" aria-live="polite" style={styles.message}>
          <View style={styles.errorDisc}>
            <Icon name="alert-circle-outline" size="large" color="error" />
          </View>
          <Text variant="bodyStrong" align="center">
            {t('backup.restore.refused')}
          </Text>
          <Text variant="subtitle" align="center">
            {describeBackupProblem(problem, t)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('backup.restore.unchanged')}
          </Text>
        </View>
      </Card>
      <Button label={t('backup.restore.chooseAnother')} onPress={onPickFile} />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  message: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  bar: { alignSelf: 'stretch', marginVertical: SPACE.xs },
  errorDisc: {
    padding: SPACE.md,
    borderRadius: CORNER.pill,
    backgroundColor: palette.errorContainer,
  },
}));
