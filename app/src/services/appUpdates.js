/** A native app is updated by installing a new build. */
export function watchForUpdates() {}
