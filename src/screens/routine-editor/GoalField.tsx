import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { GoalDot } from '@/components/GoalBadge';
import { Icon } from '@/components/Icon';
import { OptionRow } from '@/components/OptionRow';
import type { Goal } from '@/lib/domain/goal-schema';

import { NEW_GOAL_ID, useRoutineField } from './routine-form';
import { TextRow } from './TextRow';

export function GoalField({ goals }: { goals: Goal[] }) {
  const { t } = useTranslation();
  const { value, onChange } = useRoutineField('goalId');
  const options = [
    ...goals.map((goal) => ({
      value: goal.id,
      label: goal.title,
      leading: <GoalDot color={goal.color} />,
    })),
    {
      value: NEW_GOAL_ID,
      label: t('routines.newGoal'),
      leading: <Icon name="add" size="caption" color="primary" />,
    },
  ];

  return (
    <RowGroup>
      {goals.length > 0 && (
        <OptionRow
          icon="flag-outline"
          label={t('routines.goal')}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
      {value === NEW_GOAL_ID && (
        <TextRow
          name="newGoalTitle"
          icon={goals.length > 0 ? 'add' : 'flag-outline'}
          label={t('routines.newGoalName')}
          placeholder={t('routines.newGoalPlaceholder')}
        />
      )}
    </RowGroup>
  );
}
