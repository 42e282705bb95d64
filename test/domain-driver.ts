import { findById, type AppData } from '@/lib/domain/app-data';
import {
  applyChangeSet,
  changeSetSchema,
  type ChangeContext,
  type ChangeSet,
} from '@/lib/domain/change-set';
import { listDates } from '@/lib/domain/dates';
import { saveGoal } from '@/lib/domain/goal-changes';
import { runOccurrenceCommand, type OccurrenceCommand } from '@/lib/domain/occurrence-commands';
import { getOccurrence } from '@/lib/domain/occurrences';
import { saveRoutine } from '@/lib/domain/routine-changes';
import type { RoutineDraft } from '@/lib/domain/routine-schema';
import { buildData } from '@dev/builders';

import { createContextAt } from './context';

/** Runs domain rules in sequence. Its shortcuts act on the builders' default goal and routine. */
export function createDomainDriver(entities: ChangeSet) {
  let data = buildData(entities);
  const getRoutine = (routineId = 'routine') => findById(data.routines, routineId)!;
  const getOccurrenceOn = (date: string, routineId?: string) =>
    getOccurrence(getRoutine(routineId), date, data.records);

  function apply(dateTime: string, rule: (data: AppData, context: ChangeContext) => ChangeSet) {
    data = applyChangeSet(data, changeSetSchema.parse(rule(data, createContextAt(dateTime))));
  }

  return {
    apply,
    getData: () => data,
    getRoutine,
    getOccurrenceOn,

    listDueDates: (startDate: string, endDate: string) =>
      listDates(startDate, endDate).filter((date) => getOccurrenceOn(date).isDue),

    edit: (dateTime: string, fields: Partial<RoutineDraft>) =>
      apply(dateTime, (_, context) =>
        saveRoutine(data, 'routine', { ...getRoutine(), ...fields }, context),
      ),

    setArchived: (dateTime: string, archived: boolean) =>
      apply(dateTime, (_, context) =>
        saveGoal(data, 'goal', { ...findById(data.goals, 'goal')!, archived }, context),
      ),

    /** The occurrence is on the day of `dateTime` unless `key` names another. */
    run: (
      dateTime: string,
      command: OccurrenceCommand,
      key?: { date?: string; routineId?: string },
    ) =>
      apply(dateTime, (_, context) =>
        runOccurrenceCommand(
          data,
          { routineId: 'routine', date: context.today, ...key },
          command,
          context,
        ),
      ),
  };
}
