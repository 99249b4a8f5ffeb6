import type { Command } from '@/core/model';
import { t } from '@/src/i18n';
import { forgetRecentCommands, unqueueCommand, useCommandsStore } from '@/src/stores/commands';
import { showToast } from '@/src/stores/toast';

interface CommandHistory {
  recent: Command[];
  queued: Command[];
  discard: (command: Command) => void;
  clearRecent: () => void;
}

function clearRecent(): void {
  forgetRecentCommands();
  showToast('done', t('settings.historyCleared'));
}

export function useCommandHistory(): CommandHistory {
  return { ...useCommandsStore(), discard: unqueueCommand, clearRecent };
}
