import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface FieldMessageProps {
  errorMessage?: string;
  /** Shown when there is no error. */
  hint?: string;
  style?: StyleProp<TextStyle>;
}

export function FieldMessage({
  errorMessage,
  hint,
  style,
}: FieldMessageProps): ReactElement | null {
  useAnnouncement(errorMessage);
  const message = errorMessage ?? hint;
  if (message === undefined) {
    return null;
  }
  return (
    <Text
      variant="caption"
      color={errorMessage === undefined ? 'textMuted' : 'danger'}
      style={style}
    >
      {message}
    </Text>
  );
}
