import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;
const useShield = create(() => ({ raised: false }));
let lowerTimer;

/** Call when a tap puts another control under the finger, so that a double tap does not press that too. */
export function absorbDoubleTap() {
  clearTimeout(lowerTimer);
  lowerTimer = setTimeout(() => useShield.setState({ raised: false }), DOUBLE_TAP_MS);
  useShield.setState({ raised: true });
}

/** Covers its parent for a moment after `absorbDoubleTap`. */
export const TapShield = () =>
  useShield((shield) => shield.raised) ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
