import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { PAGE_CONTENT_STYLE } from '@/components/Page';
import { SectionHeader } from '@/components/SectionHeader';
import { getImportedSourceIds, type ImportCandidate } from '@/lib/domain/calendar-import';
import { importTodos } from '@/store/calendar-import';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTodos } from '@/store/selectors';
import { GUTTER, SPACE } from '@/theme';

import { CandidateRow } from './CandidateRow';

type CandidateListProps = {
  candidates: ImportCandidate[];
  header: ReactElement;
  /** Shown in place of the rows when there are no `candidates`. */
  emptyContent: ReactElement;
  onFooterHeightChange: (height: number) => void;
};

/** The candidates with their checkboxes, and the Import button. New ones start selected. */
export function CandidateList(props: CandidateListProps) {
  const { candidates, header, emptyContent, onFooterHeightChange } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const importedIds = useAppSelector((state) => getImportedSourceIds(selectTodos(state)));
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const newCandidates = candidates.filter(({ sourceId }) => !importedIds.has(sourceId));
  const selection = newCandidates.filter(({ sourceId }) => !deselectedIds.has(sourceId));
  const count = selection.length;
  const isAllSelected = count === newCandidates.length;

  function setSelected(changedCandidates: ImportCandidate[], isSelected: boolean) {
    const nextIds = new Set(deselectedIds);
    for (const { sourceId } of changedCandidates) {
      if (isSelected) nextIds.delete(sourceId);
      else nextIds.add(sourceId);
    }
    setDeselectedIds(nextIds);
  }

  const selectionHeader =
    newCandidates.length === 0 ? (
      <SectionHeader title={t('calendar.allImported')} />
    ) : (
      <SectionHeader
        title={t('calendar.selectedCount', { count })}
        action={
          <Button
            variant="text"
            label={t(isAllSelected ? 'calendar.deselectAll' : 'calendar.selectAll')}
            onPress={() => setSelected(newCandidates, !isAllSelected)}
          />
        }
      />
    );

  return (
    <>
      <FlatList
        data={candidates}
        keyExtractor={(candidate) => candidate.sourceId}
        contentContainerStyle={PAGE_CONTENT_STYLE}
        ListHeaderComponent={
          <>
            {header}
            {candidates.length > 0 && selectionHeader}
          </>
        }
        ListEmptyComponent={emptyContent}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === candidates.length - 1}>
            <CandidateRow
              candidate={item}
              isImported={importedIds.has(item.sourceId)}
              isSelected={!deselectedIds.has(item.sourceId)}
              onChange={(isSelected) => setSelected([item], isSelected)}
            />
          </CardSegment>
        )}
      />
      {candidates.length > 0 && (
        <View
          onLayout={(event) => onFooterHeightChange(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          <Button
            label={count > 0 ? t('calendar.importCount', { count }) : t('calendar.import')}
            isDisabled={count === 0}
            onPress={() => void dispatch(importTodos(selection))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
