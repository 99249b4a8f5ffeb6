import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { palette, paperTheme, PHONE_WIDTH } from '@/constants/theme';
import { Crash } from '@/src/components/screens/Crash';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import type { FirebaseConnection } from '@/src/firebase';
import { useStartup } from '@/src/hooks/useStartup';
import { logUnexpected } from '@/src/logger';
import { Screens } from '@/src/navigation/Screens';
import { queryClient } from '@/src/services/connection';

interface AppProps {
  firebase: FirebaseConnection;
}

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Mounting it again is a restart: the saved data is read afresh, and the services start anew. */
function Started({ firebase }: AppProps): ReactNode {
  return useStartup(firebase) && <Screens />;
}

export function App({ firebase }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <View style={styles.column}>
              <ErrorBoundary FallbackComponent={Crash} onError={logUnexpected}>
                <Started firebase={firebase} />
              </ErrorBoundary>
            </View>
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: palette.primary },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: PHONE_WIDTH, overflow: 'hidden' },
});
