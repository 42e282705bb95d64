import { useEffect, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch } from '@/store/hooks';
import { undoDismissed } from '@/store/toast-slice';
import { GUTTER, SPACE, useTheme } from '@/theme';

import { ToastHost } from './ToastHost';

type PageProps = {
  /** How the route is presented, which decides the safe areas that the page must avoid. */
  kind: 'tab' | 'stack' | 'modal' | 'sheet';
  /** The height of the floating controls that a toast must stay above. */
  toastOffset?: number;
  children: ReactNode;
};

/** The root of every route: background, safe areas and toasts. */
export function Page({ kind, toastOffset = 0, children }: PageProps) {
  const { palette } = useTheme();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  // An iOS modal is a card under the status bar; an Android modal fills the screen.
  const isBelowStatusBar = kind === 'sheet' || (kind === 'modal' && Platform.OS === 'ios');
  const paddingTop = (isBelowStatusBar ? 0 : insets.top) + SPACE.sm;
  const paddingBottom = kind === 'tab' ? 0 : insets.bottom;

  // On a newly opened page, an earlier Undo would seem to belong to that page.
  useEffect(() => {
    if (kind !== 'tab') dispatch(undoDismissed());
  }, [dispatch, kind]);

  return (
    <View style={[styles.page, { backgroundColor: palette.background, paddingTop, paddingBottom }]}>
      {children}
      <ToastHost bottomOffset={paddingBottom + toastOffset} />
    </View>
  );
}

/** The scrolling body of a page, with the gutter. */
export function PageScrollView({ contentContainerStyle, ...rest }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[PAGE_CONTENT_STYLE, contentContainerStyle]}
    />
  );
}

/** The content padding, for a list that takes the place of `PageScrollView`. */
export const PAGE_CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingBottom: SPACE.xl };

const styles = StyleSheet.create({ page: { flex: 1 } });
