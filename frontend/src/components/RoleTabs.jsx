import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { guardScreen } from './ErrorBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** Five `tabs` of `{name, getComponent, label, icon, count}`. The middle one is the core job. */
export function RoleTabs({ tabs }) {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}
