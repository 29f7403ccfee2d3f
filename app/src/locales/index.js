import './plurals';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { applyDirection } from '../services/direction';
import { saveSession, useSession } from '../stores/sessionStore';
import * as ar from './ar';
import * as en from './en';
import { mergeAreas } from './mergeAreas';

// Keys built at run time escape the check of the source. This way a browser test meets them.
function reportMissing(_languages, _namespace, key, _fallback, _isUpdate, { defaultValue }) {
  if (defaultValue === undefined) console.error(`There is no string for "${key}".`);
}

export async function startLanguage() {
  await i18next.use(initReactI18next).init({
    lng: getLocales()[0].languageCode === 'ar' ? 'ar' : 'en',
    fallbackLng: 'en',
    resources: { en: { translation: mergeAreas(en) }, ar: { translation: mergeAreas(ar) } },
    interpolation: { escapeValue: false },
    saveMissing: true,
    saveMissingPlurals: false,
    missingKeyHandler: reportMissing,
    react: { useSuspense: false },
  });
}

/** Once the session is restored: its language, or on a first launch the device's. */
export async function resumeLanguage() {
  const chosen = useSession.getState().language;
  const language = chosen ?? i18next.language;
  await i18next.changeLanguage(language);
  if (!chosen) await saveSession({ language });
  // Only a first launch may reload, so a device that refuses the direction cannot loop.
  await applyDirection({ language, isRtl: language === 'ar', mayReload: !chosen });
}

export async function switchLanguage(language) {
  await saveSession({ language });
  await applyDirection({ language, isRtl: language === 'ar', mayReload: true });
  await i18next.changeLanguage(language);
}

export const toggleLanguage = () => switchLanguage(i18next.language === 'ar' ? 'en' : 'ar');
