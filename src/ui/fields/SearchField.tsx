import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateRightToLeft } from '../../domain/text/directionMarks';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { TYPOGRAPHY } from '../theme/typography';
import { useFittedFontSize } from '../useFittedFontSize';
import { Input, type InputProps } from './Input';

const MIN_PLACEHOLDER_FONT_SIZE = 14;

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
  const { colors, isRightToLeft } = useTheme();
  const { fontSize, onLayout } = useFittedFontSize(
    placeholder,
    MIN_PLACEHOLDER_FONT_SIZE,
    TYPOGRAPHY.body.fontSize,
  );
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <Icon source={Search} color="textMuted" />
      <Input
        role="searchbox"
        label={label}
        placeholder={isRightToLeft ? isolateRightToLeft(placeholder) : placeholder}
        allowFontScaling={value !== ''}
        onLayout={onLayout}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, value === '' && { fontSize }]}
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
