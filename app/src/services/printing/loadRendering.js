import { fontFiles } from '../../styles/fontFiles';
import { fonts } from '../../styles/tokens';
import { readFont } from './device';

const WARM_UP = { afterMs: 3000, stepMs: 40 };

let loading = null;

async function load() {
  const [{ openRendering }, regular, bold] = await Promise.all([
    import('./rendering'),
    readFont(fontFiles[fonts.regular]),
    readFont(fontFiles[fonts.bold]),
  ]);
  return openRendering({ regular, bold });
}

export const loadRendering = () =>
  (loading ??= load().catch((error) => {
    loading = null;
    throw error;
  }));

/** Works in steps too short to delay a tap. Returns a function that stops it. */
export function warmUp(menu, language) {
  let stopped = false;
  const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  const run = async () => {
    await pause(WARM_UP.afterMs);
    if (stopped) return;
    const steps = (await loadRendering()).warmUpSteps(menu, language);
    while (!stopped && !steps.next().done) await pause(WARM_UP.stepMs);
  };
  // The first real job loads the renderer again, and reports it if that fails too.
  run().catch(() => {});
  return () => {
    stopped = true;
  };
}
