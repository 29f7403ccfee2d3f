import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/** Android and iOS read the direction once, at launch, so a change of direction reloads the app. */
export async function applyDirection({ isRtl, mayReload }) {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (mayReload && I18nManager.isRTL !== isRtl) await reloadAppAsync('The layout direction changed');
}
