import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Calls never wait for the network or retry unseen: they fail with a reason that the screen shows. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/**
 * Follows the network and the app's visibility, and calls `onReturn` when either comes back.
 * Returns a function that unsubscribes.
 */
export function watchConnection(onReturn: () => void): () => void {
  // By default NetInfo also asks a third party whether the internet can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = onlineManager.isOnline();
    onlineManager.setOnline(isConnected !== false);
    if (isConnected && !wasOnline) onReturn();
  });
  const visibility = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    // iOS tells an app in the background nothing of the network.
    void NetInfo.refresh();
    onReturn();
  });
  return () => {
    stopNetwork();
    visibility.remove();
  };
}
