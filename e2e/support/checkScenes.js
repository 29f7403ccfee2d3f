import { describe, expect, test } from 'vitest';
import { SIZES } from './browser.js';
import { accessibilityFaults, overflowFaults } from './inspect.js';
import { loadScenes, showScene } from './scenes.js';
import { useStage } from './useStage.js';

// A resize redraws within a few frames. A fault that outlasts this is real.
const REDRAW = { timeout: 5000 };

/** Declares a test for every scene. Each language has a file of its own, so that the two run side by side. */
export async function checkScenes(language) {
  for (const scenes of await loadScenes()) {
    describe(`${scenes[0].area} scenes`, () => {
      const stage = useStage({ demo: true });

      for (const scene of scenes) {
        test(`${scene.name} is accessible and fits every screen size`, async () => {
          const { page, resize } = await showScene(stage, scene, language);
          await expect.poll(() => accessibilityFaults(page), { timeout: 15_000 }).toEqual([]);
          for (const size of SIZES) {
            await resize(size);
            await expect.poll(() => overflowFaults(page), { ...REDRAW, message: size }).toEqual([]);
          }
        });
      }
    });
  }
}
