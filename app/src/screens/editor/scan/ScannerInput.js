import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { LayerContext, ScreenFocusContext, topLayerId, useOverlays } from '../../../stores/overlayStore';

const REFOCUS_EVERY_MS = 400;

/** A tablet gives a keyboard-style scanner's keys only to a field, so an unseen one takes the focus when it is free. */
export const ScannerInput = ({ onScan }) => {
  const input = useRef(null);
  const isFocused = useContext(ScreenFocusContext);
  const layerId = useContext(LayerContext);
  const listens = useOverlays(topLayerId) === layerId && isFocused;

  useEffect(() => {
    if (!listens) return undefined;
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_EVERY_MS);
    return () => clearInterval(timer);
  }, [listens]);

  const submit = ({ nativeEvent: { text } }) => {
    input.current?.clear();
    if (text.trim()) onScan(text);
  };
  if (!listens) return null;
  return (
    <TextInput
      ref={input}
      testID="scanner-input"
      aria-hidden
      autoFocus
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={submit}
      style={styles.unseen}
    />
  );
};

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
