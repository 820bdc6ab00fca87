import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import type { Option } from '../Option';

export interface PickerOption<Value extends string> extends Option<Value> {
  caption?: string;
  /** Further text that a search matches. */
  keywords?: string;
}

interface OptionRowProps {
  option: PickerOption<string>;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function OptionRow({
  option,
  isSelected,
  role = 'radio',
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      label={option.spokenLabel ?? option.label}
      accessibilityHint={option.caption}
      title={option.label}
      subtitle={option.caption}
      trailing={isSelected && <Icon source={Check} color="primary" />}
      onPress={onPress}
    />
  );
}
