import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { palette, paperTheme, PHONE_WIDTH } from '@/constants/theme';
import { Icon, type IconName } from './components/ui/Icon';
import type { FirebaseConnection } from './firebase';
import { useStartup } from './hooks/useStartup';
import { Screens } from './navigation/Screens';
import { queryClient } from './services/connection';

interface AppProps {
  firebase: FirebaseConnection;
}

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export function App({ firebase }: AppProps): ReactNode {
  const isReady = useStartup(firebase);
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <View style={styles.column}>{isReady && <Screens />}</View>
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
