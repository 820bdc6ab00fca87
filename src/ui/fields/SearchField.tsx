import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <Icon source={Search} color="textMuted" />
      <Input
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingStart: 14,
    paddingEnd: 2,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  input: { flex: 1, minHeight: 48 },
});
