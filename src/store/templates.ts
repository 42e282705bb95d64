import { i18n } from '@/i18n';
import { createGoal } from '@/lib/domain/goal-changes';
import type { GoalIcon } from '@/lib/domain/goal-schema';
import { createRoutine } from '@/lib/domain/routine-changes';
import type { RoutineDraft } from '@/lib/domain/routine-schema';
import type { templates } from '@/i18n/messages/templates';
import { GOAL_COLORS } from '@/theme/goal-colors';

import { saveChanges, type SaveThunk } from './save';

type TemplateTexts = typeof templates.en;

type GoalTemplate = {
  name: keyof TemplateTexts['goals'];
  icon: GoalIcon;
  color: string;
  routines: (Partial<RoutineDraft> & { name: keyof TemplateTexts['routines'] })[];
};

const [GREEN, BLUE, AMBER, PLUM] = GOAL_COLORS;

export const GOAL_TEMPLATES: GoalTemplate[] = [
  {
    name: 'health',
    icon: 'heart',
    color: GREEN.light,
    routines: [
      { name: 'walk', trackingType: 'duration', targetMinutes: 30 },
      { name: 'water', trackingType: 'count', targetCount: 8 },
      { name: 'stretch', startTime: '07:30' },
    ],
  },
  {
    name: 'learning',
    icon: 'book',
    color: BLUE.light,
    routines: [
      { name: 'read', trackingType: 'duration', targetMinutes: 20 },
      { name: 'review', repeatType: 'weekly_quota', timesPerWeek: 3 },
    ],
  },
  {
    name: 'mind',
    icon: 'leaf',
    color: PLUM.light,
    routines: [
      { name: 'meditate', trackingType: 'duration', targetMinutes: 10 },
      { name: 'journal', startTime: '22:00' },
    ],
  },
  {
    name: 'home',
    icon: 'home',
    color: AMBER.light,
    routines: [
      { name: 'tidy', trackingType: 'duration', targetMinutes: 10 },
      { name: 'laundry', repeatType: 'weekly_quota', timesPerWeek: 2 },
    ],
  },
];

/** Adds the goal and its routines in the current language, starting today. */
export function addGoalTemplate({ name, icon, color, routines }: GoalTemplate): SaveThunk {
  return saveChanges((data, context) => {
    const title = i18n.t(`templates.goals.${name}`);
    // A second tap can arrive before the templates have left the screen.
    if (data.goals.some((goal) => goal.title === title)) return {};

    const goal = createGoal({ title, icon, color, archived: false }, data.goals, context);
    const drafts = routines.map(({ name: routineName, ...fields }): RoutineDraft => ({
      goalId: goal.id,
      title: i18n.t(`templates.routines.${routineName}`),
      trackingType: 'fixed_time',
      unit: routineName === 'water' ? i18n.t('templates.glasses') : undefined,
      repeatType: 'daily',
      weekdays: [],
      weekStart: data.settings.weekStart,
      startDate: context.today,
      reminderEnabled: false,
      reminderOffsetMin: 0,
      extraReminderTimes: [],
      checklist: [],
      ...fields,
    }));
    return { goals: [goal], routines: drafts.map((draft) => createRoutine(draft, context)) };
  });
}
