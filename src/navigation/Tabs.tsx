import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { Cart } from '@/src/components/screens/Cart';
import { Home } from '@/src/components/screens/Home';
import { Lists } from '@/src/components/screens/Lists';
import { Purchases } from '@/src/components/screens/Purchases';
import { TabBar } from '@/src/navigation/TabBar';
import type { TabRoutes } from '@/src/types';

// Phones have this on already. On the web it keeps the keyboard out of the tabs that are behind.
enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Cart" component={Cart} />
      <Tab.Screen name="Purchases" component={Purchases} />
      <Tab.Screen name="Lists" component={Lists} />
    </Tab.Navigator>
  );
}
