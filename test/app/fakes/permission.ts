import { Platform } from 'react-native';
import { system } from '@/test/app/fakes/system';

/** iOS asks once and Android twice. After that a request is denied with no dialog. */
export class Permission {
  status: 'undetermined' | 'granted' | 'denied' = 'granted';
  /** Set while the system's dialog is up. */
  answer: ((status: 'granted' | 'denied') => void) | null = null;
  private questionsLeft = 0;

  reset(status: Permission['status'] = 'granted') {
    this.status = status;
    this.answer = null;
    this.questionsLeft = status === 'undetermined' ? Platform.select({ ios: 1, default: 2 }) : 0;
  }

  check = async () => ({ status: this.status, granted: this.status === 'granted' });

  request = async () => {
    if (this.status !== 'granted' && this.questionsLeft > 0) {
      this.questionsLeft--;
      system.setAppState(Platform.select({ ios: 'inactive', default: 'background' }));
      this.status = await new Promise((resolve) => (this.answer = resolve));
      this.answer = null;
      system.setAppState('active');
    }
    return this.check();
  };
}
