import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';
import { ScreenFocusContext } from '../stores/overlayStore';
import { CrashBoundary } from './CrashBoundary';

const FREEZE_AFTER_MS = 100;

/** A hidden screen keeps its state and stops redrawing. It first gets a moment to see that it lost focus. */
const RestingScreen = ({ navigation, staysAwake, children }) => {
  const focused = useIsFocused();
  const [rested, setRested] = useState(false);
  useEffect(() => {
    if (focused || staysAwake) return undefined;
    const timer = setTimeout(() => setRested(true), FREEZE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setRested(false);
    };
  }, [focused, staysAwake]);

  return (
    <ScreenFocusContext value={focused}>
      <Freeze freeze={rested && !focused}>
        <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </CrashBoundary>
      </Freeze>
    </ScreenFocusContext>
  );
};

export const screenLayout = ({ navigation, options, children }) => (
  <RestingScreen navigation={navigation} staysAwake={options.staysAwake}>
    {children}
  </RestingScreen>
);
