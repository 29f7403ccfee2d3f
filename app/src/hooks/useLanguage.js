import { localName } from '@cloud-pos/core/text';
import { useTranslation } from 'react-i18next';

const describe = (language, direction) => ({
  language,
  direction,
  isRtl: direction === 'rtl',
  nameOf: (record) => localName(record, language),
});
const LANGUAGES = { en: describe('en', 'ltr'), ar: describe('ar', 'rtl') };

export const useLanguage = () => LANGUAGES[useTranslation().i18n.language];
