import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_FULL_SIZE_TITLE_LENGTH = 44;

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** Defaults to the title and subtitle. */
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  label,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      style={rowStyles.row}
      {...touchableProps}
    >
      {leading}
      <View style={rowStyles.fill}>
        <Text variant={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'label' : 'bodyStrong'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
