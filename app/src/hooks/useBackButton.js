import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button a job on a screen that is outside the navigator. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
