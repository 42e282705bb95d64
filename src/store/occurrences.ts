import { i18n } from '@/i18n';
import type { LocalDate } from '@/lib/domain/dates';
import {
  runOccurrenceCommand,
  skipRemainingOccurrences,
  type OccurrenceCommand,
} from '@/lib/domain/occurrence-commands';
import { countOpenOccurrences, getDayTotals } from '@/lib/domain/occurrences';
import type { RecordKey } from '@/lib/domain/record-schema';

import type { RootState } from '.';
import { saveChanges, type SaveThunk } from './save';
import { selectRoutine } from './selectors';

const UNDO_MESSAGE_KEYS = {
  complete: 'occurrence.toast.complete',
  increment: 'occurrence.toast.increment',
  setProgress: 'occurrence.toast.setProgress',
  skip: 'occurrence.toast.skip',
  reset: 'occurrence.toast.reset',
  startTimer: undefined,
  pauseTimer: undefined,
  toggleChecklistItem: undefined,
  setNote: undefined,
} as const satisfies Record<OccurrenceCommand['type'], string | undefined>;

function getTotals({ data }: RootState, date: LocalDate) {
  return getDayTotals(data.routines, date, data.records);
}

export function runCommand(key: RecordKey, command: OccurrenceCommand): SaveThunk {
  return (dispatch, getState, { services }) => {
    const messageKey = UNDO_MESSAGE_KEYS[command.type];
    const title = selectRoutine(getState(), key.routineId)?.title ?? '';
    const previousTotals = getTotals(getState(), key.date);

    const commit = dispatch(
      saveChanges(
        (data, context) => runOccurrenceCommand(data, key, command, context),
        messageKey && i18n.t(messageKey, { title }),
      ),
    );

    const totals = getTotals(getState(), key.date);
    const finishesDay =
      totals.doneCount > previousTotals.doneCount && countOpenOccurrences(totals) === 0;
    if (command.type !== 'setNote') services.device.playHaptic(finishesDay ? 'success' : 'light');
    return commit;
  };
}

export function skipRemaining(date: LocalDate): SaveThunk {
  return saveChanges(
    (data, context) => skipRemainingOccurrences(data, date, context),
    i18n.t('occurrence.toast.skipRemaining'),
  );
}
