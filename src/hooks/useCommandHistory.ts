import { CART } from '@/core/destination';
import type { Command } from '@/core/model';
import { t } from '@/src/i18n';
import { present } from '@/src/presenter';
import { runCommand } from '@/src/services/command';
import { forgetRecentCommands, useCommandsStore } from '@/src/stores/commands';
import { usePendingStore } from '@/src/stores/requests';
import { showToast } from '@/src/stores/toast';

interface RecentCommands {
  recent: Command[];
  repeat: (command: Command) => void;
  clearRecent: () => void;
}

function repeat(command: Command): void {
  // A second tap during a slow search is impatience, and no second order.
  if (usePendingStore.getState().ids.length === 0) void runCommand(command, { destination: CART }).then(present);
}

function clearRecent(): void {
  forgetRecentCommands();
  showToast('done', t('settings.historyCleared'));
}

export function useCommandHistory(): RecentCommands {
  return { recent: useCommandsStore(({ recent }) => recent), repeat, clearRecent };
}
