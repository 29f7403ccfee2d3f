import { useTranslation } from 'react-i18next';
import { toggleLanguage } from '../locales';
import { Pill } from './Pill';

export const LanguageSwitch = () => {
  const { t } = useTranslation();
  return <Pill icon="language-outline" label={t('common.otherLanguage')} onPress={toggleLanguage} />;
};
