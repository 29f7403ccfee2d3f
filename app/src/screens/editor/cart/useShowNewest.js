import { useRef } from 'react';

const FAR_END = { y: 1e6, animated: false };

/** Props for a ScrollView that goes to its end whenever `count` grows. */
export function useShowNewest(count) {
  const ref = useRef(null);
  const shownCount = useRef(0);
  const onContentSizeChange = () => {
    if (count > shownCount.current) ref.current?.scrollTo(FAR_END);
    shownCount.current = count;
  };
  return { ref, onContentSizeChange };
}
