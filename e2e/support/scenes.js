import { readdirSync } from 'node:fs';
import { inProject } from '../../scripts/lib/steps.js';

/** The scenes of each file in e2e/scenes/. A file's scenes share one demo server and are shown in order. */
export function loadScenes() {
  return Promise.all(
    readdirSync(inProject('e2e/scenes')).map(async (file) => {
      const area = file.replace(/\.js$/, '');
      const { default: scenes } = await import(`../scenes/${area}.js`);
      return scenes.map((scene) => ({ ...scene, area }));
    }),
  );
}

/** Opens a new device and brings it to the scene. */
export async function showScene(stage, { role = 'manager', show }, language) {
  const device = role
    ? await stage.openTill(stage.demo, { role, language })
    : await stage.openDevice({ language });
  await show?.(device, stage);
  return device;
}
