import type { Language } from '@windrow/domain';
import { createInstance, type i18n } from 'i18next';

import * as en from '@/locales/en';
import * as tr from '@/locales/tr';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, tr: { translation: tr } },
    initAsync: false,
    // React Native renders text literally. Code that builds HTML must escape it.
    interpolation: { escapeValue: false },
  });
  return instance;
}
