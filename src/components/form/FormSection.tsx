import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

/** Groups a `SectionHeader` with its card. The header's own padding replaces the editor's gap. */
export function FormSection({ children }: { children: ReactNode }) {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({ section: { marginTop: -SPACE.md } });
