import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';
import { AppState } from 'react-native';

// A browser on plain HTTP has no wake lock, and the display must work without one.
const ignore = () => {};

export function useScreenAwake() {
  useFocusEffect(
    useCallback(() => {
      const keepAwake = () => activateKeepAwakeAsync().catch(ignore);
      keepAwake();
      // Browsers let go of the lock whenever the page is hidden.
      const watching = AppState.addEventListener('change', (state) => state === 'active' && keepAwake());
      return () => {
        watching.remove();
        deactivateKeepAwake().catch(ignore);
      };
    }, []),
  );
}
