import { DeviceEventEmitter } from 'react-native';

const emitter = { addListener() {}, removeListeners() {} };
const connection = () => ({ type: system.isConnected ? 'wifi' : 'none', isConnected: system.isConnected });

/** The operating system: whether the app is in front, the network, and Android's own use of the back button. */
export const system = {
  isConnected: true,
  exitApp: jest.fn(),

  setAppState(state: 'active' | 'inactive' | 'background') {
    DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
  },

  setConnected(isConnected: boolean) {
    system.isConnected = isConnected;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
  },

  reset() {
    system.isConnected = true;
  },

  nativeModules: {
    AppState: { ...emitter, getConstants: () => ({ initialAppState: 'active' }), getCurrentAppState() {} },
    RNCNetInfo: { ...emitter, configure() {}, getCurrentState: async () => connection() },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => system.exitApp() },
  },
};
