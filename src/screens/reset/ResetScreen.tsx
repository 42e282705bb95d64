import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CountTable } from '@/components/backup/CountTable';
import { ExportRow } from '@/components/backup/ExportRow';
import { useBackupExport } from '@/components/backup/use-backup-export';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { closePage } from '@/components/navigation';
import { NavigationBar } from '@/components/NavigationBar';
import { Page, PAGE_CONTENT_STYLE } from '@/components/Page';
import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';
import { countEntities } from '@/lib/domain/data-counts';
import { resetAllData } from '@/store/backup-restore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SPACE } from '@/theme';

const CONFIRMATION_WORD = 'RESET';
/** The space under the focused field that keeps the delete button above the keyboard. */
const BUTTON_CLEARANCE = 96;

export function ResetScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const counts = useAppSelector((state) => countEntities(state.data));
  const backupExport = useBackupExport();
  const [typedText, setTypedText] = useState('');
  const [isResetting, setIsResetting] = useState(false);
  // NFKC accepts the full-width letters of a Japanese keyboard.
  const isConfirmed = typedText.normalize('NFKC').trim() === CONFIRMATION_WORD;
  const prompt = t('backup.reset.prompt', { word: CONFIRMATION_WORD });

  async function handleReset() {
    setIsResetting(true);
    if (await dispatch(resetAllData())) closePage();
    else setIsResetting(false);
  }

  return (
    <Page kind="stack">
      <NavigationBar title={t('backup.reset.title')} />
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PAGE_CONTENT_STYLE}
      >
        <View style={styles.summary}>
          <Banner tone="error" icon="warning-outline" message={t('backup.reset.warning')} />
          <CountTable counts={counts} />
          <Card>
            <ExportRow label={t('backup.reset.exportFirst')} backupExport={backupExport} />
          </Card>
        </View>
        <SectionHeader title={prompt} />
        <Card>
          <TextField
            label={prompt}
            text={typedText}
            placeholder={t('backup.reset.placeholder')}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={setTypedText}
            style={styles.field}
          />
        </Card>
        <Button
          label={t('backup.reset.confirm')}
          variant="destructive"
          icon="trash-outline"
          isDisabled={!isConfirmed || backupExport.ratio !== undefined}
          isBusy={isResetting}
          onPress={handleReset}
          style={styles.button}
        />
      </KeyboardAwareScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md, paddingTop: SPACE.sm },
  field: { minHeight: 52, paddingHorizontal: SPACE.lg },
  button: { marginTop: SPACE.md },
});
