/** Tabs share one stored session, so each must follow the others or it would write a stale one back. */
export function onOtherTabSaved(storageKey, listener) {
  window.addEventListener(
    'storage',
    ({ key, newValue }) => key === storageKey && newValue && listener(newValue),
  );
}
