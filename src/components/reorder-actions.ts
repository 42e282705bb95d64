import type { TFunction } from 'i18next';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';

import type { AccessibleAction } from './Touchable';

/** Lists a screen reader's alternatives to dragging the item at `index`. */
export function listReorderActions(
  { index, itemCount }: { index: number; itemCount: number },
  onReorder: (move: ReorderableListReorderEvent) => void,
  t: TFunction,
): AccessibleAction[] {
  return [
    { label: t('common.moveUp'), to: index - 1 },
    { label: t('common.moveDown'), to: index + 1 },
  ]
    .filter(({ to }) => to >= 0 && to < itemCount)
    .map(({ label, to }) => ({ label, onPress: () => onReorder({ from: index, to }) }));
}
