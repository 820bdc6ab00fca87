import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MAX_CONTENT_WIDTH } from '../ui/theme/metrics';
import { useTheme } from '../ui/theme/ThemeContext';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'Tools', labelKey: 'tabs.tools', icon: LayoutGrid },
  { routeName: 'Calculator', labelKey: 'tabs.calculator', icon: Calculator },
  { routeName: 'Invoices', labelKey: 'tabs.invoices', icon: ReceiptText },
  { routeName: 'Settings', labelKey: 'tabs.settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? colors.primaryMuted : colors.surface },
                ]}
              >
                <Icon source={icon} color={color} />
              </View>
              <Text
                variant="tab"
                color={color}
                align="center"
                maxFontSizeMultiplier={1.15}
                style={isSelected && styles.selectedLabel}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, paddingTop: 6, paddingBottom: 4, alignItems: 'center', gap: 2 },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedLabel: { fontWeight: '600' },
});
