import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import usePressEvents from 'react-native-web/dist/modules/usePressEvents';

/** react-native-web's Pressable, which also redraws on every hover, focus and blur. No control here looks at those. */
export const PlainPressable = ({ delayPressIn, disabled, onPress, onLongPress, style, ...props }) => {
  const host = useRef(null);
  const [pressed, setPressed] = useState(false);
  const handlers = usePressEvents(host, {
    delayPressStart: delayPressIn,
    disabled,
    onPress,
    onLongPress,
    onPressChange: setPressed,
  });
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      {...props}
      {...handlers}
      ref={host}
      aria-disabled={disabled}
      style={[disabled ? styles.disabled : styles.enabled, style({ pressed })]}
    />
  );
};

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation' },
  disabled: { pointerEvents: 'box-none' },
});
