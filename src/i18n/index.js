import { createInstance } from 'i18next';
import memoize from 'lodash/memoize';

import { en } from './en';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only garble them.
  interpolation: { escapeValue: false },
});

/**
 * Translates a key. Its first segment is the name of a file in en/. Results are
 * cached, since i18next resolves and interpolates a key anew on every render.
 */
export const t = memoize(i18n.t, (...args) => JSON.stringify(args));
