import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import {
  NestedReorderableList,
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { listReorderActions } from '@/components/reorder-actions';
import { SectionHeader } from '@/components/SectionHeader';
import { useServices } from '@/components/services-context';
import type { ChecklistItem } from '@/lib/domain/field-schemas';

import { ChecklistItemRow } from './ChecklistItemRow';
import { FormSection } from './FormSection';

type ChecklistValues = { checklist: ChecklistItem[] };

/** An item that was added and left empty is dropped on save; it is not an error. */
export function removeEmptyItems(checklist: ChecklistItem[]): ChecklistItem[] {
  return checklist.filter((item) => item.text.trim() !== '');
}

/** A section bound to the `checklist` field of the surrounding form, inside an `EditorPage`. */
export function ChecklistField({ hasCheckboxes }: { hasCheckboxes: boolean }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { field } = useController<ChecklistValues, 'checklist'>({ name: 'checklist' });
  const { errors } = useFormState<ChecklistValues>({ name: 'checklist' });
  const [focusedItemId, setFocusedItemId] = useState<string>();
  // The drag starts after a short hold, so that a plain vertical swipe scrolls the editor.
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(170));
  const { value: items, onChange } = field;
  const validatedItems = removeEmptyItems(items);

  function insertItem(index: number) {
    const item = { id: createId(), text: '', done: false };
    setFocusedItemId(item.id);
    onChange([...items.slice(0, index), item, ...items.slice(index)]);
  }

  function moveItem({ from, to }: ReorderableListReorderEvent) {
    // A moved row is mounted again, and would take the focus back.
    setFocusedItemId(undefined);
    onChange(reorderItems(items, from, to));
  }

  return (
    <FormSection>
      <SectionHeader title={t('common.checklist.title')} />
      <Card>
        <NestedReorderableList
          data={items}
          scrollEnabled={false}
          initialNumToRender={items.length}
          keyboardShouldPersistTaps="handled"
          panGesture={panGesture}
          keyExtractor={(item) => item.id}
          onReorder={moveItem}
          renderItem={({ item, index }) => (
            <ChecklistItemRow
              item={item}
              number={index + 1}
              hasCheckbox={hasCheckboxes}
              autoFocus={item.id === focusedItemId}
              error={errors.checklist?.[validatedItems.indexOf(item)]?.text?.message}
              reorderActions={listReorderActions({ index, itemCount: items.length }, moveItem, t)}
              onChange={(changed) =>
                onChange(items.map((other) => (other === item ? changed : other)))
              }
              onRemove={() => onChange(items.filter((other) => other !== item))}
              onSubmit={() => insertItem(index + 1)}
            />
          )}
        />
        <ListRow
          icon="add"
          tone="action"
          label={t('common.checklist.add')}
          onPress={() => insertItem(items.length)}
        />
      </Card>
    </FormSection>
  );
}
