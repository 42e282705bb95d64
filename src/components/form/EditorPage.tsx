import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Page, PAGE_CONTENT_STYLE } from '@/components/Page';
import { GUTTER, SPACE } from '@/theme';

import type { EditorState } from './use-editor-form';

type EditorPageProps = {
  title: string;
  editor: EditorState;
  kind?: 'modal' | 'stack';
  saveLabel?: string;
  children: ReactNode;
};

/** The frame of an editor: Close, the title, Save, and a body that stays above the keyboard. */
export function EditorPage({
  title,
  editor,
  kind = 'modal',
  saveLabel,
  children,
}: EditorPageProps) {
  const { t } = useTranslation();
  // A field's own message may be scrolled out of view, so a summary stays under Save.
  const validationSummary =
    editor.errorCount > 0 && t('validation.summary', { count: editor.errorCount });
  const problem = editor.hasFailed ? t('common.saveFailedInForm') : validationSummary;

  return (
    <Page kind={kind}>
      <NavigationBar title={title} dismissal={kind === 'modal' ? 'close' : 'back'}>
        <Button label={saveLabel ?? t('common.save')} shape="pill" onPress={editor.save} />
      </NavigationBar>
      {problem && (
        <View style={styles.problem}>
          <Banner tone="error" icon="alert-circle" message={problem} />
        </View>
      )}
      {/* iOS insets the scroll view itself, and then also scrolls to the focused field. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        automaticOffset
        style={styles.body}
      >
        <ScrollViewContainer
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[PAGE_CONTENT_STYLE, styles.content]}
        >
          {children}
        </ScrollViewContainer>
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: GUTTER, paddingVertical: SPACE.xs },
  body: { flex: 1 },
  content: { gap: SPACE.md, paddingTop: SPACE.xs },
});
