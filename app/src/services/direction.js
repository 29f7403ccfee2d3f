import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/** Android and iOS read the direction once, at launch, so a change of direction reloads the app. */
export async function applyDirection({ isRtl, mayReload }) {
  if (I18nManager.isRTL === isRtl) return;
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (mayReload) await reloadAppAsync('The layout direction changed');
}
