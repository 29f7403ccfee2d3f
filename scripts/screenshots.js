import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { ensureProduct, ensureTestPrograms } from './lib/setup.js';
import { exitWith, inProject } from './lib/steps.js';

const { values: flags, positionals: filters } = parseArgs({
  options: {
    sizes: { type: 'string', default: '1280x800,960x600' },
    languages: { type: 'string', default: 'en,ar' },
  },
  allowPositionals: true,
});

await ensureTestPrograms(['Chromium']).then(ensureProduct).catch(exitWith);
// Loaded only now, because they need the packages that were just installed.
const { default: sharp } = await import('sharp');
const { SIZES } = await import('../e2e/support/browser.js');
const { steadyPicture } = await import('../e2e/support/inspect.js');
const { loadScenes, showScene } = await import('../e2e/support/scenes.js');
const { startStage } = await import('../e2e/support/stage.js');

const sizes = flags.sizes === 'all' ? SIZES : flags.sizes.split(',');
const isChosen = ({ area, name }) =>
  filters.length === 0 || filters.some((part) => area === part || name.includes(part));

async function draw(stage, scene, language) {
  const device = await showScene(stage, scene, language);
  for (const size of sizes) {
    await device.resize(size);
    const picture = await steadyPicture(device.page);
    const file = `screenshots/${scene.name}-${language}-${size}.png`;
    writeFileSync(inProject(file), picture);
    console.log(file);
    const kept = scene.docs?.[`${language}-${size}`];
    if (kept) await sharp(picture).png({ palette: true }).toFile(inProject('docs/images', kept));
  }
}

const areas = (await loadScenes()).map((scenes) => scenes.filter(isChosen)).filter((scenes) => scenes.length);
if (areas.length === 0) exitWith(new Error('No scene matches. The scenes are in e2e/scenes/.'));
for (const folder of ['screenshots', 'docs/images']) mkdirSync(inProject(folder), { recursive: true });

for (const scenes of areas) {
  for (const language of flags.languages.split(',')) {
    const stage = await startStage({ demo: true });
    for (const scene of scenes) {
      const problems = await draw(stage, scene, language).then(stage.takeProblems, async (error) => [
        error.stack,
        ...stage.takeProblems(),
        ...(await stage.savePictures(`${scene.name}-${language}`)),
      ]);
      await stage.closeDevices();
      if (problems.length === 0) continue;
      console.error(`${scene.name} (${language}) failed:\n${problems.join('\n')}`);
      process.exitCode = 1;
    }
    await stage.close();
  }
}
