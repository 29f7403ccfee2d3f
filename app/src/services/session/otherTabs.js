/** A native app has one window. */
export function onOtherTabSaved() {}
