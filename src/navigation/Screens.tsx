import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { palette } from '@/constants/theme';
import { Handoff } from '@/src/components/screens/Handoff';
import { ListDetail } from '@/src/components/screens/ListDetail';
import { Promotions } from '@/src/components/screens/Promotions';
import { Results } from '@/src/components/screens/Results';
import { Scanner } from '@/src/components/screens/Scanner';
import { Settings } from '@/src/components/screens/Settings';
import { SignIn } from '@/src/components/screens/SignIn';
import { DoubleTapShield } from '@/src/components/ui/DoubleTapShield';
import { useVisitor } from '@/src/hooks/useAccount';
import { navigationRef } from '@/src/navigation/navigator';
import { Tabs } from '@/src/navigation/Tabs';
import { present } from '@/src/presenter';
import { resumeHandoff } from '@/src/services/handoff';
import type { Routes } from '@/src/types';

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
      onReady={() => present(resumeHandoff())}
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
      <Portal>
        <DoubleTapShield />
      </Portal>
    </NavigationContainer>
  );
}
