import { useLayoutEffect, useRef } from 'react';

/** A browser reports a new content size only after the frame, which would show the new line one frame late. */
export function useShowNewest(count) {
  const ref = useRef(null);
  const shownCount = useRef(0);
  useLayoutEffect(() => {
    if (count > shownCount.current) ref.current.scrollToEnd({ animated: false });
    shownCount.current = count;
  }, [count]);
  return { ref };
}
