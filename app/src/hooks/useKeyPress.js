/** React Native gives key events to text inputs only, so this listens in browsers alone. */
export function useKeyPress() {}
