import type { Language } from '@/core/model';
import { deviceLanguage, i18n } from '../i18n';
import { formats, type Formats } from '../i18n/formats';
import { useSessionStore } from '../stores/session';

export function useLanguage(): Language {
  return useSessionStore(({ language }) => language ?? deviceLanguage);
}

export function useFormats(): Formats {
  return formats[useLanguage()];
}

export function chooseLanguage(language: Language): void {
  useSessionStore.setState({ language });
  void i18n.changeLanguage(language);
}
