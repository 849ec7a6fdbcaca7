import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator({ routes, initialRouteName }) {
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {routes.map(({ name, title, icon: Icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, tabBarIcon: (iconProps) => <Icon {...iconProps} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
