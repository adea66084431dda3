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

const lookUp = translator.t as (key: unknown, options?: unknown) => unknown;
const fixedTexts = new Map<unknown, unknown>();

/** i18next's `t`. A screen asks for dozens of texts that take no options, and each is looked up only once. */
export const t = ((key: unknown, options?: unknown) => {
  if (options !== undefined || typeof key !== 'string') return lookUp(key, options);
  if (!fixedTexts.has(key)) fixedTexts.set(key, lookUp(key));
  return fixedTexts.get(key);
}) as typeof translator.t;
