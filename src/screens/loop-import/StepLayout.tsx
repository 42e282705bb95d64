import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageScrollView } from '@/components/Page';
import { createThemedStyles, GUTTER, SPACE } from '@/theme';

/** The height of a footer with one button, which a toast stays above. */
export const FOOTER_HEIGHT = 74;

type StepLayoutProps = { children: ReactNode; footer?: ReactNode };

/** A scrolling body, over a footer that keeps the step's action in view. */
export function StepLayout({ children, footer }: StepLayoutProps) {
  const styles = useStyles();
  return (
    <>
      <PageScrollView contentContainerStyle={styles.body}>{children}</PageScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  body: { gap: SPACE.md, paddingTop: SPACE.sm },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
}));
