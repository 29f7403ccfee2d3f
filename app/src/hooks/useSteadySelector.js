import { useRef } from 'react';

const isContainer = (value) => typeof value === 'object' && value !== null;

function haveSameFields(a, b) {
  if (a === b || !isContainer(a) || !isContainer(b)) return a === b;
  const keys = Object.keys(b);
  return keys.length === Object.keys(a).length && keys.every((key) => a[key] === b[key]);
}

/** zustand's useShallow builds two Maps for each comparison, and every card and cart line compares on each tap. */
export function useSteadySelector(select) {
  const previous = useRef(undefined);
  return (state) => {
    const next = select(state);
    if (!haveSameFields(previous.current, next)) previous.current = next;
    return previous.current;
  };
}
