import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBoxStyle } from './PlainView.web';
import { createPressGesture } from './pressGesture.web';

/** A bare button. react-native-web's Pressable costs several times as much to draw, and waits for the click. */
export const PlainPressable = ({
  accessibilityHint: _hint,
  disabled,
  onPress,
  onLongPress,
  style,
  testID,
  ...props
}) => {
  const [pressed, setPressed] = useState(false);
  const callbacks = useRef(null);
  useLayoutEffect(() => {
    callbacks.current = { onPress, onLongPress };
  });
  const [{ handlers, release }] = useState(() => createPressGesture(() => callbacks.current, setPressed));
  // A button that is disabled, hidden or removed under the finger hears nothing more of it.
  useEffect(() => release, [release, disabled]);
  const [className, inline] = useBoxStyle([!disabled && styles.enabled, style({ pressed })]);
  return (
    <button
      type="button"
      tabIndex={disabled ? -1 : 0}
      disabled={disabled}
      aria-disabled={disabled || undefined}
      data-testid={testID}
      className={className}
      style={inline}
      {...props}
      {...(!disabled && handlers)}
    />
  );
};

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation' },
});
