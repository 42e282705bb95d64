import { MAX_LENGTH } from '@/lib/domain/limits';
import { parseWholeNumber, truncateText } from '@/lib/domain/text';

import type { ArchiveFile } from './archive';
import type { LoopHabit, LoopTarget } from './loop-habit';
import { createTableReader, parseRows, type Row, type TableReader } from './table';

/** A row of `Habits.csv`. `isNumerical` is undefined before Loop 2.3.1. */
type HabitRow = Omit<LoopHabit, 'entries' | 'isNumerical'> & {
  position: number;
  isNumerical: boolean | undefined;
};

const LEGACY_FREQUENCY_COLUMNS = ['NumRepetitions', 'Interval'] as const;
const FREQUENCY_COLUMNS = ['FrequencyNumerator', 'FrequencyDenominator'] as const;
const TYPED_HABIT_COLUMNS = ['Type', 'Unit', 'Target Type', 'Target Value', 'Archived?'];

/** Leaves room for the suffix of a repeated name within the limit of `loopName`. */
const MAX_UNIQUE_NAME_LENGTH = MAX_LENGTH.note - 20;

function createEnumParser<const Value>(valueByName: Record<string, Value>) {
  const values = new Map(Object.entries(valueByName));
  return (text: string) => values.get(text.toUpperCase());
}

const parseIsNumerical = createEnumParser({ YES_NO: false, NUMERICAL: true });
const parseTargetType = createEnumParser({ AT_LEAST: 'atLeast', AT_MOST: 'atMost' });
const parseBoolean = createEnumParser({ TRUE: true, FALSE: false });

function parsePositiveInteger(text: string): number | undefined {
  const value = parseWholeNumber(text);
  return value > 0 ? value : undefined;
}

/** Loop writes `8.0`, `1.0E7` or, in some locales, `8,0`. It never groups thousands. */
function parseAmount(text: string): number | undefined {
  const isAmount = /^\d+(\.\d+|,\d\d?)?(E[+-]?\d\d?)?$/i.test(text);
  return isAmount ? Number(text.replace(',', '.')) : undefined;
}

function readTarget(table: TableReader, row: Row): LoopTarget | undefined {
  if (table.readText(row, 'Target Value') === '') return undefined;
  return {
    type: table.readValue(row, 'Target Type', parseTargetType),
    amount: table.readValue(row, 'Target Value', parseAmount),
  };
}

function createUniqueName(name: string, earlierHabits: HabitRow[]): string {
  const baseName = truncateText(name, MAX_UNIQUE_NAME_LENGTH).trim();
  const isTaken = (candidate: string) => earlierHabits.some((row) => row.uniqueName === candidate);
  let uniqueName = baseName;
  for (let copyNumber = 2; isTaken(uniqueName); copyNumber += 1) {
    uniqueName = `${baseName} (${copyNumber})`;
  }
  return uniqueName;
}

export function parseHabitsFile(file: ArchiveFile): HabitRow[] {
  const [header, ...rows] = parseRows(file);
  const table = createTableReader(file.path, header?.cells ?? []);
  const isLegacy = LEGACY_FREQUENCY_COLUMNS.some(table.hasColumn);
  const [timesColumn, daysColumn] = isLegacy ? LEGACY_FREQUENCY_COLUMNS : FREQUENCY_COLUMNS;
  table.requireColumns(['Position', 'Name', timesColumn, daysColumn]);
  if (!isLegacy) table.requireColumns(TYPED_HABIT_COLUMNS);

  const habits: HabitRow[] = [];
  for (const row of rows) {
    table.checkRowWidth(row);
    const position = table.readValue(row, 'Position', parsePositiveInteger);
    if (habits.some((habit) => habit.position === position)) {
      throw table.createCellError('duplicateValue', row, 'Position');
    }
    const name = table.readValue(row, 'Name', (text) => text || undefined);
    const isNumerical = isLegacy ? undefined : table.readValue(row, 'Type', parseIsNumerical);
    habits.push({
      position,
      uniqueName: createUniqueName(name, habits),
      name,
      question: table.readText(row, 'Question'),
      description: table.readText(row, 'Description'),
      category: table.readText(row, 'Category'),
      isArchived: !isLegacy && table.readValue(row, 'Archived?', parseBoolean),
      frequency: {
        timesCount: table.readValue(row, timesColumn, parsePositiveInteger),
        dayCount: table.readValue(row, daysColumn, parsePositiveInteger),
      },
      isNumerical,
      unit: table.readText(row, 'Unit'),
      target: isNumerical ? readTarget(table, row) : undefined,
    });
  }
  return habits;
}
