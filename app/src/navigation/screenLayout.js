import { useIsFocused } from '@react-navigation/native';
import { Activity, useEffect, useState } from 'react';
import { useKitchen } from '../stores/kitchenStore';
import { ScreenFocusContext } from '../stores/overlayStore';
import { usePrinting } from '../stores/printStore';
import { useSession } from '../stores/sessionStore';
import { useTill } from '../stores/tillStore';
import { CrashBoundary } from './CrashBoundary';

const REST_AFTER_MS = 100;

/** On waking a screen, React 19.2 misses what changed in a store meanwhile if the selector is a constant. */
const CatchUp = () => {
  useEffect(() => {
    for (const store of [useTill, useSession, usePrinting, useKitchen]) store.setState({});
  }, []);
  return null;
};

/** A hidden screen keeps its state, while its effects and subscriptions stop. It first gets a moment to see it lost focus. */
const RestingScreen = ({ navigation, staysAwake, children }) => {
  const focused = useIsFocused();
  const [rested, setRested] = useState(false);
  useEffect(() => {
    if (focused || staysAwake) return undefined;
    const timer = setTimeout(() => setRested(true), REST_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setRested(false);
    };
  }, [focused, staysAwake]);

  return (
    <ScreenFocusContext value={focused}>
      <Activity mode={rested && !focused ? 'hidden' : 'visible'}>
        <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </CrashBoundary>
        <CatchUp />
      </Activity>
    </ScreenFocusContext>
  );
};

export const screenLayout = ({ navigation, options, children }) => (
  <RestingScreen navigation={navigation} staysAwake={options.staysAwake}>
    {children}
  </RestingScreen>
);
