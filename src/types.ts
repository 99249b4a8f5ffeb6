import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Destination } from '@/core/destination';

/** Takes a change back, and returns what makes it again. */
export type Undo = () => () => Undo;

/** A button, as a toast, a notice or an empty screen offers it. */
export interface Action {
  label: string;
  run: () => void;
  busy?: boolean;
}

export interface Toast {
  id: number;
  kind: 'done' | 'problem';
  message: string;
  actions: Action[];
}

export type TabRoutes = { Home: undefined; Cart: undefined; Purchases: undefined; Lists: undefined };

export type Routes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Results: { destination: Destination };
  Scanner: { destination: Destination };
  Handoff: undefined;
  Promotions: undefined;
  ListDetail: { listId: string };
  Settings: undefined;
};

export type Sensor = 'microphone' | 'camera';
export type Access = 'granted' | 'denied' | 'undetermined';
export type Permissions = Record<Sensor, Record<'check' | 'ask', () => Promise<{ status: Access }>>>;
