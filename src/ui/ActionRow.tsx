import type { ReactElement } from 'react';

import { Icon, type IconSource } from './Icon';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionRowProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  color?: 'text' | 'primary' | 'danger';
  isDisabled?: boolean;
}

/** A row that runs a command, such as "Add item" or a menu entry. */
export function ActionRow({
  label,
  icon,
  onPress,
  color = 'text',
  isDisabled,
}: ActionRowProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={rowStyles.row}>
      <Icon source={icon} color={color} size={20} />
      <Text
        variant={color === 'primary' ? 'bodyStrong' : 'body'}
        color={color}
        style={rowStyles.fill}
      >
        {label}
      </Text>
    </Touchable>
  );
}
