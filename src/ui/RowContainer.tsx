import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { rowStyles } from './rowStyles';
import { Touchable, type TouchableProps } from './Touchable';

/** A `RowGroup` row that a screen reader speaks as one element. With `onPress` it is a button. */
export function RowContainer({
  style,
  ...props
}: PropsWithChildren<Omit<TouchableProps, 'children'>>): ReactElement {
  if (props.onPress) {
    return <Touchable {...props} style={[rowStyles.row, style]} />;
  }
  return (
    <View
      accessible
      aria-label={props.label}
      aria-valuetext={props['aria-valuetext']}
      style={[rowStyles.row, style]}
    >
      {props.children}
    </View>
  );
}
