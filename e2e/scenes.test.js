import { describe, expect, test } from 'vitest';
import { SIZES } from './support/browser.js';
import { accessibilityFaults, overflowFaults } from './support/inspect.js';
import { loadScenes, showScene } from './support/scenes.js';
import { useStage } from './support/useStage.js';

// A resize redraws within a few frames. A fault that outlasts this is real.
const REDRAW = { timeout: 5000 };

for (const scenes of await loadScenes()) {
  describe.each(['en', 'ar'])(`${scenes[0].area} scenes in %s`, (language) => {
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
