import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { RemindersProvider } from '../common/reminders/RemindersProvider';
import type { StackParamList } from '../common/routes/routes';
import { useLayoutDirectionSync } from '../common/startup/useLayoutDirectionSync';
import { OverlayHost } from '../ui/overlays/OverlayHost';
import { FieldToolbar } from '../ui/screen/FieldToolbar';
import { useTheme } from '../ui/theme/ThemeContext';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** `getComponent` evaluates a screen's modules on its first use. */
function StackNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="History"
        getComponent={() => require('../features/home/HistoryScreen').HistoryScreen}
      />
      <Stack.Screen
        name="words"
        getComponent={() => require('../features/number-words/NumberWordsScreen').NumberWordsScreen}
      />
      <Stack.Screen
        name="calc"
        getComponent={() => require('../features/calculator/CalculatorScreen').CalculatorScreen}
      />
      <Stack.Screen
        name="price"
        getComponent={() => require('../features/price/PriceScreen').PriceScreen}
      />
      <Stack.Screen
        name="finance"
        getComponent={() => require('../features/finance/FinanceScreen').FinanceScreen}
      />
      <Stack.Screen
        name="unit"
        getComponent={() => require('../features/units/UnitsScreen').UnitsScreen}
      />
      <Stack.Screen
        name="eng"
        getComponent={() => require('../features/engineering/EngineeringScreen').EngineeringScreen}
      />
      <Stack.Screen
        name="percent"
        getComponent={() => require('../features/percentage/PercentageScreen').PercentageScreen}
      />
      <Stack.Screen
        name="fraction"
        getComponent={() => require('../features/fractions/FractionsScreen').FractionsScreen}
      />
      <Stack.Screen
        name="date"
        getComponent={() => require('../features/date-time/DateTimeScreen').DateTimeScreen}
      />
      <Stack.Screen
        name="roman"
        getComponent={() => require('../features/roman/RomanScreen').RomanScreen}
      />
      <Stack.Screen
        name="InvoiceEditor"
        getComponent={() => require('../features/invoices/InvoiceEditorScreen').InvoiceEditorScreen}
      />
      <Stack.Screen
        name="About"
        getComponent={() => require('../features/settings/AboutScreen').AboutScreen}
      />
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const { colors, isDark, isRightToLeft } = useTheme();
  useLayoutDirectionSync();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={navigationTheme} direction={isRightToLeft ? 'rtl' : 'ltr'}>
      <RemindersProvider>
        <OverlayHost>
          <StackNavigator />
        </OverlayHost>
      </RemindersProvider>
      <FieldToolbar />
    </NavigationContainer>
  );
}
