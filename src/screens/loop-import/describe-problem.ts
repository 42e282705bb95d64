import type { TFunction } from 'i18next';

import { truncateText } from '@/lib/domain/text';
import type { LoopProblem } from '@/lib/import-export/loop/loop-error';

const MAX_QUOTED_VALUE_LENGTH = 40;

export function describeProblem(problem: LoopProblem, t: TFunction): string {
  const value = 'value' in problem ? truncateText(problem.value, MAX_QUOTED_VALUE_LENGTH) : '';
  return t(`loop.problem.${problem.type}`, { file: '', row: 0, column: '', ...problem, value });
}
