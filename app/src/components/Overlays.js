import { createContext, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { hideToast } from '../services/toasts';
import { LayerContext, ScreenFocusContext, topLayerId, useOverlays } from '../stores/overlayStore';
import { Toast } from './Toast';

export const InPromptContext = createContext(false);

const FlashedToast = ({ toast }) => {
  const flash = useRef(null);
  useEffect(() => flash.current.showMessage({ message: toast.message }), [toast]);
  return (
    <View style={styles.toastArea}>
      <FlashMessage
        ref={flash}
        position="top"
        animated={false}
        autoHide={false}
        hideOnPress={false}
        canRegisterAsDefault={false}
        MessageComponent={() => <Toast {...toast} onDismiss={hideToast} />}
      />
    </View>
  );
};

/** The root and every sheet hold one, because a native modal covers whatever is drawn outside it. */
export const Overlays = () => {
  const layerId = useContext(LayerContext);
  const toast = useOverlays((state) => (topLayerId(state) === layerId ? state.toast : null));
  const prompt = useOverlays(({ layers, prompt: asked }) =>
    topLayerId({ layers: layers.filter((layer) => !layer.isPrompt) }) === layerId ? asked : null,
  );
  return (
    <>
      {prompt && (
        <InPromptContext value>
          <ScreenFocusContext value>{prompt.element}</ScreenFocusContext>
        </InPromptContext>
      )}
      {toast && <FlashedToast toast={toast} />}
    </>
  );
};

const styles = StyleSheet.create({
  toastArea: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    height: '100%',
    pointerEvents: 'box-none',
  },
});
