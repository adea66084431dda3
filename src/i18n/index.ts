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

const fixedTexts = new Map<unknown, unknown>();

/** i18next's `t`. A screen asks for dozens of texts that take no options, and each is looked up only once. */
export const t = ((...request: Parameters<typeof translator.t>) => {
  if (request.length > 1) return translator.t(...request);
  const [key] = request;
  if (!fixedTexts.has(key)) fixedTexts.set(key, translator.t(...request));
  return fixedTexts.get(key);
}) as typeof translator.t;
