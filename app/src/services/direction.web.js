import { I18nManager } from 'react-native';

export async function applyDirection({ language, isRtl }) {
  // react-native-web's I18nManager is a stub, and libraries read these two.
  I18nManager.isRTL = isRtl;
  I18nManager.getConstants = () => ({ isRTL: isRtl });
  document.documentElement.lang = language;
  document.documentElement.dir = isRtl ? 'rtl' : 'ltr';
}
