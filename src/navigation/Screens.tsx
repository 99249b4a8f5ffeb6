import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { palette } from '@/constants/theme';
import { Handoff } from '../components/screens/Handoff';
import { ListDetail } from '../components/screens/ListDetail';
import { Promotions } from '../components/screens/Promotions';
import { Results } from '../components/screens/Results';
import { Scanner } from '../components/screens/Scanner';
import { Settings } from '../components/screens/Settings';
import { SignIn } from '../components/screens/SignIn';
import { useVisitor } from '../hooks/useAccount';
import { resumeHandoff } from '../services/handoff';
import type { Routes } from '../types';
import { navigationRef } from './navigator';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.background } };
/** A browser's Back button works as Android's does. The address stays the same, since no screen opens from a link. */
const browserHistory: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};

export function Screens(): ReactNode {
  const visitor = useVisitor();
  return (
    // A new visitor gets new screens, with nothing left in them of what the last one typed or saw.
    <NavigationContainer
      key={visitor}
      ref={navigationRef}
      theme={theme}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
      onReady={resumeHandoff}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {visitor !== 'nobody' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Results" component={Results} />
            <Stack.Screen name="Scanner" component={Scanner} options={{ animation: 'slide_from_bottom' }} />
            <Stack.Screen name="Handoff" component={Handoff} />
            <Stack.Screen name="Promotions" component={Promotions} />
            <Stack.Screen name="ListDetail" component={ListDetail} />
            <Stack.Screen name="Settings" component={Settings} />
          </>
        )}
        {visitor !== 'shopper' && <Stack.Screen name="SignIn" component={SignIn} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
