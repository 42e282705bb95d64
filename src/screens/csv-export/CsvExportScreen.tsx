import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Page, PageScrollView } from '@/components/Page';
import { Text } from '@/components/Text';
import { waitForPaint } from '@/components/wait-for-paint';
import { countEntities } from '@/lib/domain/data-counts';
import { shareCsv, type CsvKind } from '@/store/csv-export';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRoutines } from '@/store/selectors';
import { SPACE } from '@/theme';

import { CsvFileCard } from './CsvFileCard';

const CSV_KINDS: CsvKind[] = ['history', 'todos'];

export function CsvExportScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const routines = useAppSelector(selectRoutines);
  const todoCount = useAppSelector((state) => countEntities(state.data).todos);
  const [busyKind, setBusyKind] = useState<CsvKind>();
  const itemCounts = {
    history: routines.length,
    todos: todoCount,
  };

  async function exportFile(kind: CsvKind) {
    setBusyKind(kind);
    await waitForPaint();
    await dispatch(shareCsv(kind));
    setBusyKind(undefined);
  }

  return (
    <Page kind="stack">
      <NavigationBar title={t('csv.title')} />
      <PageScrollView contentContainerStyle={styles.body}>
        {itemCounts.history + itemCounts.todos === 0 ? (
          <EmptyState icon="grid" title={t('csv.emptyTitle')} message={t('csv.emptyMessage')} />
        ) : (
          <>
            <Text variant="subtitle" color="onSurfaceVariant" style={styles.introduction}>
              {t('csv.introduction')}
            </Text>
            {CSV_KINDS.map((kind) => (
              <CsvFileCard
                key={kind}
                kind={kind}
                itemCount={itemCounts[kind]}
                busyKind={busyKind}
                onExport={() => exportFile(kind)}
              />
            ))}
            <Banner icon="information-circle-outline" message={t('csv.notBackup')} />
          </>
        )}
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.md, paddingTop: SPACE.sm },
  introduction: { paddingHorizontal: SPACE.xs },
});
