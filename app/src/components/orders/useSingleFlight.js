import { useRef, useState } from 'react';

/** `[run, isRunning]`. A second tap while `action` runs is dropped, even before the button has redrawn. */
export function useSingleFlight(action) {
  const running = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const run = async (...args) => {
    if (running.current) return;
    running.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      running.current = false;
      setIsRunning(false);
    }
  };
  return [run, isRunning];
}
