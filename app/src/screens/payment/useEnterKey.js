import { useRef } from 'react';
import { useKeyPress } from '../../hooks/useKeyPress';

/** Enter does the screen's main action, unless the user has tabbed to another control and not `overFocused`. */
export function useEnterKey(action, { overFocused = false } = {}) {
  const hasTabbed = useRef(false);
  useKeyPress((key, event) => {
    if (key === 'Tab') hasTabbed.current = true;
    if (key !== 'Enter' || (hasTabbed.current && !overFocused)) return false;
    // A key that is held down would go on to take the rest of the bill, and then skip the change.
    if (!event.repeat) action();
    return true;
  });
}
