import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { buildSearchIndex } from '@/lib/domain/todo-search';
import { useAppStore } from '@/store/hooks';
import { selectTodos } from '@/store/selectors';
import { CORNER, createThemedStyles, GUTTER, SPACE } from '@/theme';

type SearchFieldProps = { query: string; onChange: (query: string) => void };

export function SearchField({ query, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const input = useRef<TextInput>(null);
  const isEmpty = query === '';

  // The input is uncontrolled, so a `query` that was reset from outside is cleared by hand.
  useEffect(() => {
    if (isEmpty) input.current?.clear();
  }, [isEmpty]);

  return (
    <View style={styles.field}>
      <Icon name="search" size="small" color="onSurfaceVariant" />
      <TextField
        scale="fixed"
        ref={input}
        role="searchbox"
        text={query}
        label={t('todos.search.label')}
        placeholder={t('todos.search.label')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => buildSearchIndex(selectTodos(store.getState()))}
        onChangeText={onChange}
        style={styles.input}
      />
      {!isEmpty && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('todos.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: GUTTER,
    marginBottom: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  input: { flex: 1 },
}));
