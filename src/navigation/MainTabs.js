import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import { TAB_ROUTES } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TAB_ICONS = {
  Home: House,
  Library: BookOpen,
  Tools: Calculator,
  Hospitals: Hospital,
  More: CircleEllipsis,
};

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={ScreenErrorBoundary}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(TAB_ICONS).map(([name, icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TAB_ROUTES[name]}
          options={{ icon }}
        />
      ))}
    </Tabs.Navigator>
  );
}
