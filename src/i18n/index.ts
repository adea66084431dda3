import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const translator = createInstance();

void translator.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows text as text; whatever builds HTML escapes for itself.
  interpolation: { escapeValue: false },
});

export const t = translator.t;
