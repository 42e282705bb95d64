import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Page, PageScrollView } from '@/components/Page';
import { useServices } from '@/components/services-context';
import { SPACE, useTheme } from '@/theme';

import { CandidateList } from './CandidateList';
import { RangeFields } from './RangeFields';
import { useCalendarContent, type CalendarState } from './use-calendar-content';

export function CalendarImportScreen() {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasReminders = calendar.sources.includes('reminders');

  return (
    <Page kind="stack" toastOffset={footerHeight}>
      <NavigationBar title={t(hasReminders ? 'calendar.titleWithReminders' : 'calendar.title')} />
      {calendar.isSupported ? (
        <ImportContent onFooterHeightChange={setFooterHeight} />
      ) : (
        <PageScrollView>
          <EmptyState
            icon="calendar-outline"
            title={t('calendar.unsupported.title')}
            message={t('calendar.unsupported.message')}
          />
        </PageScrollView>
      )}
    </Page>
  );
}

type ImportContentProps = { onFooterHeightChange: (height: number) => void };

function ImportContent({ onFooterHeightChange }: ImportContentProps) {
  const { t } = useTranslation();
  const { calendar, device } = useServices();
  const { range, state, setRange, retryRead } = useCalendarContent();
  const deniedSources = state.status === 'ready' ? state.deniedSources : [];
  const settingsAction = { label: t('common.openSettings'), onPress: () => device.openSettings() };

  if (deniedSources.length === calendar.sources.length) {
    return (
      <PageScrollView>
        <EmptyState
          icon="lock-closed-outline"
          title={t('calendar.denied.title')}
          message={t('calendar.denied.message')}
        >
          <Button {...settingsAction} />
        </EmptyState>
      </PageScrollView>
    );
  }

  const header = (
    <View style={styles.header}>
      <RangeFields range={range} isTooLong={state.status === 'rangeTooLong'} onChange={setRange} />
      {deniedSources.map((source) => (
        <Banner
          key={source}
          tone="warning"
          icon="lock-closed-outline"
          message={t(`calendar.denied.${source}`)}
          action={settingsAction}
        />
      ))}
    </View>
  );
  return (
    <CandidateList
      candidates={state.status === 'ready' ? state.candidates : []}
      header={header}
      emptyContent={<EmptyContent status={state.status} onRetry={retryRead} />}
      onFooterHeightChange={onFooterHeightChange}
    />
  );
}

type EmptyContentProps = { status: CalendarState['status']; onRetry: () => void };

function EmptyContent({ status, onRetry }: EmptyContentProps) {
  const { t } = useTranslation();
  const { palette } = useTheme();
  switch (status) {
    case 'rangeTooLong':
      return null;
    case 'loading':
      return (
        <ActivityIndicator
          aria-label={t('calendar.loading')}
          color={palette.primary}
          style={styles.spinner}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('calendar.failed.title')}
          message={t('calendar.failed.message')}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      );
    case 'ready':
      return (
        <EmptyState
          icon="calendar-clear-outline"
          title={t('calendar.empty.title')}
          message={t('calendar.empty.message')}
        />
      );
  }
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingTop: SPACE.sm },
  spinner: { padding: SPACE.xxl },
});
