import { createInstance } from 'i18next';

import { en } from './en';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only garble them.
  interpolation: { escapeValue: false },
});

/** Translates a key. Its first segment is the name of a file in en/. */
export const t = i18n.t;
