import { createInstance } from 'i18next';
import * as ar from '../../app/src/locales/ar/index.js';
import * as en from '../../app/src/locales/en/index.js';
import { mergeAreas } from '../../app/src/locales/mergeAreas.js';

const strings = createInstance();
await strings.init({
  lng: 'en',
  resources: { en: { translation: mergeAreas(en) }, ar: { translation: mergeAreas(ar) } },
  interpolation: { escapeValue: false },
});

export const isStringKey = (text) => typeof text === 'string' && /^[a-z]\w*(\.\w+)+$/.test(text);

/** The app's own string for a key. */
export function translate(language, key, values) {
  const options = { ...values, lng: language };
  if (!strings.exists(key, options)) throw new Error(`There is no "${key}" in the ${language} strings.`);
  return strings.t(key, options);
}
