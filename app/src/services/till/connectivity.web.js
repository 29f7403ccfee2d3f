const EVENTS = ['online', 'offline', 'visibilitychange'];

/** NetInfo ignores these events in Chromium, whose connection object does not report every change. */
export function watchConnectivity(check) {
  const listener = () => check();
  EVENTS.forEach((type) => window.addEventListener(type, listener));
  return () => EVENTS.forEach((type) => window.removeEventListener(type, listener));
}
