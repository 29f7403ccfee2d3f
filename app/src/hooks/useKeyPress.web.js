import { useContext, useEffect, useEffectEvent } from 'react';
import { LayerContext, ScreenFocusContext, topLayerId, useOverlays } from '../stores/overlayStore';

/**
 * Calls `onKey(key, event)` for keys pressed outside text fields, while the caller's screen or sheet is in
 * front. Return true to take the key, so that Enter does not also press the focused button.
 */
export function useKeyPress(onKey, enabled = true) {
  const layerId = useContext(LayerContext);
  const focused = useContext(ScreenFocusContext);
  const handleKey = useEffectEvent((event) => {
    if (event.ctrlKey || event.metaKey || event.altKey || !event.key || event.defaultPrevented) return;
    if (event.target.matches?.('input, textarea') || topLayerId(useOverlays.getState()) !== layerId) return;
    if (onKey(event.key, event) !== true) return;
    event.preventDefault();
    event.stopPropagation();
  });

  useEffect(() => {
    if (!enabled || !focused) return undefined;
    const listener = (event) => handleKey(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [enabled, focused]);
}
