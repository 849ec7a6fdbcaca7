import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components';
import { useActionCountQuery } from '../features/actions';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator({ routes, initialRouteName }) {
  const actionCountQuery = useActionCountQuery({ enabled: routes.some(({ name }) => name === 'Actions') });
  const badgeCounts = { Actions: actionCountQuery.data };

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
          options={{
            title,
            tabBarBadge: badgeCounts[name],
            tabBarIcon: (iconProps) => <Icon {...iconProps} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
