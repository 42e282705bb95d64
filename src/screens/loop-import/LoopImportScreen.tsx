import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Page } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACE } from '@/theme';

import { describeProblem } from './describe-problem';
import { ExportInstructions } from './ExportInstructions';
import { ImportPreview } from './ImportPreview';
import { FOOTER_HEIGHT, StepLayout } from './StepLayout';
import { useLoopImport } from './use-loop-import';

export function LoopImportScreen() {
  const { t } = useTranslation();
  const { step, isChoosingFile, chooseFile, confirmImport } = useLoopImport();
  const chooseLabel = t(step.name === 'start' ? 'loop.chooseFile' : 'loop.chooseAnotherFile');
  const chooseButton = (
    <Button label={chooseLabel} isDisabled={isChoosingFile} onPress={chooseFile} />
  );

  return (
    <Page kind="stack" toastOffset={FOOTER_HEIGHT}>
      <NavigationBar title={t('loop.title')} />
      {step.name === 'start' && (
        <StepLayout footer={chooseButton}>
          <EmptyState
            icon="swap-horizontal"
            title={t('loop.start.title')}
            message={t('loop.start.message')}
          />
          <ExportInstructions />
        </StepLayout>
      )}
      {step.name === 'reading' && (
        <StepLayout>
          <EmptyState icon="document-text" title={t('loop.reading')} message={step.fileName} />
          <View
            accessible
            role="progressbar"
            aria-label={t('loop.reading')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(step.ratio * 100)}
            style={styles.progress}
          >
            <ProgressBar ratio={step.ratio} />
          </View>
        </StepLayout>
      )}
      {step.name === 'refused' && (
        <StepLayout footer={chooseButton}>
          <EmptyState
            icon="document"
            title={t('loop.problem.title')}
            message={t('loop.problem.unchanged')}
          />
          <Banner tone="error" icon="alert-circle" message={describeProblem(step.problem, t)} />
          <ExportInstructions />
        </StepLayout>
      )}
      {step.name === 'preview' && (
        <ImportPreview
          preview={step}
          chooseButton={chooseButton}
          onConfirm={() => confirmImport(step)}
        />
      )}
      {step.name === 'finished' && (
        <StepLayout
          footer={
            <Button label={t('loop.finished.openToday')} onPress={() => router.dismissTo('/')} />
          }
        >
          <EmptyState
            icon="checkmark"
            title={t('loop.finished.title')}
            message={t('loop.finished.message')}
          />
        </StepLayout>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: SPACE.xxl } });
