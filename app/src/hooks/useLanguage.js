import { localName } from '@cloud-pos/core/text';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';

function describe(language, direction) {
  const fixedTexts = {};
  const translate = (key, values) => i18next.t(key, { lng: language, ...values });
  return {
    language,
    direction,
    isRtl: direction === 'rtl',
    nameOf: (record) => localName(record, language),
    t: (key, values) => (values ? translate(key, values) : (fixedTexts[key] ??= translate(key))),
  };
}
const LANGUAGES = { en: describe('en', 'ltr'), ar: describe('ar', 'rtl') };

function subscribe(listener) {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

/** Its `t` is for what a list draws many of: useTranslation copies the whole of i18next for each user. */
export const useLanguage = () => useSyncExternalStore(subscribe, () => LANGUAGES[i18next.language]);
