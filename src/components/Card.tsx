import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CORNER, createThemedStyles, SHADOW, SPACE } from '@/theme';

/** The left inset of a divider, which lines up with the text of a `ListRow` that has an icon. */
const DIVIDER_INSET = 48;

type CardProps = { children: ReactNode; isPadded?: boolean; style?: StyleProp<ViewStyle> };

export function Card({ children, isPadded, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

type RowGroupProps = { children: ReactNode; dividerInset?: number };

/** A card with a divider between its children, and none under `header`. */
export function RowGroup({
  header,
  children,
  dividerInset,
}: RowGroupProps & { header?: ReactNode }) {
  return (
    <Card>
      {header}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider inset={dividerInset} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

type CardSegmentProps = RowGroupProps & { isFirst: boolean; isLast: boolean };

/** One row of a `RowGroup`, for a virtualised list in which the rows have no common parent. */
export function CardSegment({ children, isFirst, isLast, dividerInset }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

export function Divider({ inset = DIVIDER_INSET }: { inset?: number }) {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    boxShadow: SHADOW.card,
  },
  padded: { padding: SPACE.lg },
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
  },
  divider: { height: 1, backgroundColor: palette.outline },
}));
