import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { closePage } from '@/components/navigation';
import { NotFoundPage } from '@/components/NotFoundPage';
import { useOccurrence } from '@/components/occurrence/use-occurrence';
import { Page, PAGE_CONTENT_STYLE } from '@/components/Page';
import { Text } from '@/components/Text';
import { useTextTools } from '@/components/use-text-tools';
import { dateSchema } from '@/lib/domain/field-schemas';
import type { Goal } from '@/lib/domain/goal-schema';
import type { Occurrence } from '@/lib/domain/occurrences';
import type { RecordKey } from '@/lib/domain/record-schema';
import { useAppSelector } from '@/store/hooks';
import { selectGoal, selectToday } from '@/store/selectors';
import { SPACE, useGoalColors } from '@/theme';

import { OccurrenceActions } from './OccurrenceActions';
import { OccurrenceDial } from './OccurrenceDial';
import { OccurrenceNotes } from './OccurrenceNotes';

export function OccurrenceScreen(key: RecordKey) {
  // The parameters can come from a link.
  return dateSchema.safeParse(key.date).success ? <OccurrenceLookup {...key} /> : <NotFoundPage />;
}

function OccurrenceLookup(key: RecordKey) {
  const occurrence = useOccurrence(key);
  const goal = useAppSelector((state) => selectGoal(state, occurrence?.routine.goalId));
  return occurrence && goal ? (
    <OccurrenceSheet occurrence={occurrence} goal={goal} />
  ) : (
    <NotFoundPage />
  );
}

function OccurrenceSheet({ occurrence, goal }: { occurrence: Occurrence; goal: Goal }) {
  const { routine, date } = occurrence;
  const { t, formatter } = useTextTools();
  const today = useAppSelector(selectToday);
  const goalColors = useGoalColors(goal.color);
  const isDeleted = routine.deletedAt !== undefined;
  const params = { id: routine.id };

  return (
    <Page kind="sheet">
      <KeyboardAwareScrollView
        bottomOffset={SPACE.xl}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[PAGE_CONTENT_STYLE, styles.content]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="captionStrong" tint={goalColors.accent}>
              {`${goal.title} · ${formatter.formatRelativeDate(date, today)}`}
            </Text>
            <Text role="heading" variant="figure">
              {routine.title}
            </Text>
          </View>
          <View style={styles.buttons}>
            <IconButton
              icon="stats-chart-outline"
              label={t('occurrence.history')}
              onPress={() => router.dismissTo({ pathname: '/routine/[id]', params })}
            />
            {!isDeleted && (
              <IconButton
                icon="create-outline"
                label={t('occurrence.editRoutine')}
                onPress={() => router.replace({ pathname: '/routine-editor', params })}
              />
            )}
            <IconButton icon="close" label={t('common.close')} onPress={closePage} />
          </View>
        </View>
        <OccurrenceDial occurrence={occurrence} goalColors={goalColors} />
        {isDeleted && <Banner icon="lock-closed-outline" message={t('occurrence.deletedHint')} />}
        {!isDeleted && date > today && (
          <Banner icon="calendar-outline" message={t('occurrence.futureHint')} />
        )}
        <OccurrenceActions occurrence={occurrence} goalColors={goalColors} />
        <OccurrenceNotes occurrence={occurrence} />
      </KeyboardAwareScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingTop: SPACE.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingLeft: SPACE.xs },
  buttons: { flexDirection: 'row', marginRight: -3 },
});
