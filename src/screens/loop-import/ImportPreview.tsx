import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Card, RowGroup } from '@/components/Card';
import { GoalDot } from '@/components/GoalBadge';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useTextTools } from '@/components/use-text-tools';
import { sortGoals } from '@/lib/domain/goal-changes';
import { SPACE } from '@/theme';

import { HabitPlanRow } from './HabitPlanRow';
import { StepLayout } from './StepLayout';
import type { PreviewStep } from './use-loop-import';

type ImportPreviewProps = {
  preview: PreviewStep;
  /** Takes the place of Import when the file has nothing new. */
  chooseButton: ReactNode;
  onConfirm: () => void;
};

export function ImportPreview({ preview, chooseButton, onConfirm }: ImportPreviewProps) {
  const { t, formatter } = useTextTools();
  const { fileName, habitPlans, unexportedHabitCount, saveStatus } = preview;
  const goals = sortGoals([...new Set(habitPlans.map(({ goal }) => goal))]);
  const newRoutineCount = habitPlans.filter(({ status }) => status === 'new').length;
  const newEntryCount = habitPlans.reduce((sum, { newRecords }) => sum + newRecords.length, 0);
  const hasChanges = newRoutineCount + newEntryCount > 0;
  const isSaving = saveStatus === 'saving';

  const importFooter = (
    <>
      {saveStatus === 'failed' && (
        <Banner tone="error" icon="alert-circle" message={t('loop.saveFailed')} />
      )}
      <Button
        label={t(isSaving ? 'loop.importing' : 'loop.import')}
        isBusy={isSaving}
        onPress={onConfirm}
      />
    </>
  );

  return (
    <StepLayout footer={hasChanges ? importFooter : chooseButton}>
      <Card isPadded style={styles.summary}>
        <Caption parts={[{ icon: 'document-text-outline', text: fileName }]} />
        <View style={styles.figures}>
          <Figure
            value={formatter.formatNumber(newRoutineCount)}
            label={t('loop.preview.newRoutines')}
          />
          <Figure
            value={formatter.formatNumber(newEntryCount)}
            label={t('loop.preview.newEntries')}
          />
        </View>
      </Card>
      {unexportedHabitCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message={t('loop.preview.unexported', { count: unexportedHabitCount })}
        />
      )}
      {newRoutineCount > 0 ? (
        <Banner icon="notifications-off-outline" message={t('loop.preview.reminders')} />
      ) : (
        <Banner
          icon="checkmark-circle-outline"
          message={t(hasChanges ? 'loop.preview.keepsData' : 'loop.preview.nothingNew')}
        />
      )}
      <View>
        {goals.map((goal) => (
          <View key={goal.id}>
            <SectionHeader title={goal.title} leading={<GoalDot color={goal.color} />} />
            <RowGroup dividerInset={SPACE.lg}>
              {habitPlans
                .filter((habitPlan) => habitPlan.goal === goal)
                .map((habitPlan) => (
                  <HabitPlanRow key={habitPlan.routine.id} habitPlan={habitPlan} />
                ))}
            </RowGroup>
          </View>
        ))}
      </View>
    </StepLayout>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.figure}>
      <Text variant="figure">{value}</Text>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
  figures: { flexDirection: 'row', gap: SPACE.md },
  figure: { flex: 1 },
});
