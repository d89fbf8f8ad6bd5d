import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {selectReorderCount} from '../features/reorder/reorderSelectors';
import {useAppSelector} from '../hooks/useStore';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {InsightsScreen} from '../screens/insights/InsightsScreen';
import {ReorderScreen} from '../screens/reorder/ReorderScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const reorderCount = useAppSelector(selectReorderCount);
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Reorder" component={ReorderScreen} options={{tabBarBadge: reorderCount}} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
