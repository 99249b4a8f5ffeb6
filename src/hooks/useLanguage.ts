import type { Language } from '@/core/model';
import { deviceLanguage, i18n } from '@/src/i18n';
import { formats, type Formats } from '@/src/i18n/formats';
import { useSessionStore } from '@/src/stores/session';

export function useLanguage(): Language {
  return useSessionStore(({ language }) => language ?? deviceLanguage);
}

export function useFormats(): Formats {
  return formats[useLanguage()];
}

function choose(language: Language): void {
  useSessionStore.setState({ language });
  void i18n.changeLanguage(language);
}

export function useLanguageSetting(): [language: Language, choose: (language: Language) => void] {
  return [useLanguage(), choose];
}
