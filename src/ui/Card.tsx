import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER, RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';

/** A padded surface for free-form content. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card of rows with a divider between them. Each row supplies its own horizontal padding. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row of a virtualised list, drawn so that consecutive rows look like a `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  return (
    <Card style={[styles.rowGroup, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: GUTTER },
  rowGroup: { padding: 0, overflow: 'hidden' },
  squareTop: { borderTopStartRadius: 0, borderTopEndRadius: 0 },
  squareBottom: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  divider: { height: 1, marginHorizontal: GUTTER },
});
