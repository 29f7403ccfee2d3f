import { createContext } from 'react';
import { create } from 'zustand';

/** The id of the sheet that a component is in, or null on a screen. */
export const LayerContext = createContext(null);
export const ScreenFocusContext = createContext(true);

/** `layers` are the open sheets, back to front. Toasts and prompts are drawn in the front one. */
export const useOverlays = create(() => ({ layers: [], toast: null, prompt: null }));

export const topLayerId = ({ layers }) => layers.at(-1)?.id ?? null;

export function addLayer(layer) {
  useOverlays.setState(({ layers }) => ({ layers: [...layers, layer] }));
  return () => useOverlays.setState(({ layers }) => ({ layers: layers.filter((open) => open !== layer) }));
}

/** Shows `render(answer)` until it calls `answer(value)`. A newer prompt dismisses it, with undefined. */
export function ask(render) {
  useOverlays.getState().prompt?.answer();
  return new Promise((resolve) => {
    const answer = (value) => {
      if (useOverlays.getState().prompt?.answer === answer) useOverlays.setState({ prompt: null });
      resolve(value);
    };
    useOverlays.setState({ prompt: { answer, element: render(answer) } });
  });
}
