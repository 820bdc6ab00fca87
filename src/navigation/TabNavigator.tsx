import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AdBanner } from '../common/ads/AdBanner';
import type { TabParamList } from '../common/routes/routes';
import { ToolsScreen } from '../features/home/ToolsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => (
        <>
          <AdBanner />
          <TabBar {...props} />
        </>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen
        name="Calculator"
        getComponent={() => require('../features/calculator/CalculatorScreen').CalculatorScreen}
      />
      <Tabs.Screen
        name="Invoices"
        getComponent={() => require('../features/invoices/InvoicesScreen').InvoicesScreen}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => require('../features/settings/SettingsScreen').SettingsScreen}
      />
    </Tabs.Navigator>
  );
}
