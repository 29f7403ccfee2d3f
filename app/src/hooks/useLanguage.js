import { localName } from '@cloud-pos/core/text';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';

function describe(language, direction) {
  const templates = {};
  // Finding a string costs i18next far more than filling it in. Only a plural depends on its values.
  function t(key, values) {
    if (values?.count !== undefined || values?.defaultValue !== undefined) {
      return i18next.t(key, { lng: language, ...values });
    }
    const template = (templates[key] ??= i18next.t(key, { lng: language, skipInterpolation: true }));
    return values ? i18next.services.interpolator.interpolate(template, values, language, {}) : template;
  }
  return {
    language,
    direction,
    isRtl: direction === 'rtl',
    nameOf: (record) => localName(record, language),
    t,
  };
}
const LANGUAGES = { en: describe('en', 'ltr'), ar: describe('ar', 'rtl') };

function subscribe(listener) {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

/** Its `t` is for what a list draws many of: useTranslation copies the whole of i18next for each user. */
export const useLanguage = () => useSyncExternalStore(subscribe, () => LANGUAGES[i18next.language]);
