import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchBrowser } from '../../tests/support/preview';
import { seedBackend, startBackend } from '../localBackend/backend';
import { startPreviewServer } from '../localBackend/expo';
import { assertInstalled } from '../localBackend/prerequisites';
import { ROOT_DIRECTORY } from '../localBackend/processes';
import { addCleanup, CommandError, runCommand } from '../localBackend/runCommand';
import { captureScene, type Appearance } from './captureScene';
import { NETWORK_STATES, type NetworkState } from './networkStates';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const QUICK_APPEARANCES: Appearance[] = [
  { colorScheme: 'light', viewport: REGULAR_VIEWPORT },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
];
const ALL_APPEARANCES: Appearance[] = [
  { colorScheme: 'light', viewport: REGULAR_VIEWPORT },
  { colorScheme: 'dark', viewport: REGULAR_VIEWPORT },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { colorScheme: 'light', viewport: SMALL_VIEWPORT },
];

// Positionals are `area` or `area/scene-name-prefix`.
const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    running: { type: 'boolean' },
    workers: { type: 'string', default: '3' },
    quick: { type: 'boolean' },
    'no-network-states': { type: 'boolean' },
  },
});

async function loadScenes(selector: string): Promise<Scene[]> {
  const [area, namePrefix = ''] = selector.split('/');
  const { scenes }: { scenes: Scene[] } = await import(path.join(SCENE_DIRECTORY, `${area}.ts`));
  return scenes
    .filter((scene) => scene.name.startsWith(namePrefix))
    .map((scene) => ({ ...scene, name: `${area}-${scene.name}` }));
}

function listCaptures(scene: Scene): { scene: Scene; networkState?: NetworkState }[] {
  const networkStates = scene.hasNetworkStates && !flags['no-network-states'] ? NETWORK_STATES : [];
  return [{ scene }, ...networkStates.map((networkState) => ({ scene, networkState }))];
}

/** Renders `scenes` with several workers, and returns the number of problems. */
async function renderScenes(browser: Browser, scenes: Scene[]): Promise<number> {
  const appearances = flags.quick ? QUICK_APPEARANCES : ALL_APPEARANCES;
  // The workers share this iterator, so each capture runs once.
  const captures = scenes.flatMap(listCaptures).values();
  let problemCount = 0;

  async function runWorker(): Promise<void> {
    for (const { scene, networkState } of captures) {
      const options = { browser, appearances, networkState, outputDirectory: OUTPUT_DIRECTORY };
      const title = [scene.name, networkState].join(' ').trim();
      const runCapture = (): Promise<string[]> =>
        captureScene(scene, options).catch((error) => [String(error)]);
      let problems = await runCapture();
      // The first call of an emulated function starts a process, which can exceed the app's timeout.
      if (problems.length > 0) {
        console.log(`Repeating ${title} after: ${problems[0].split('\n')[0]}`);
        problems = await runCapture();
      }
      console.log([title, ...problems].join('\n  '));
      problemCount += problems.length;
    }
  }

  await Promise.all(Array.from({ length: Number(flags.workers) }, runWorker));
  return problemCount;
}

runCommand(async () => {
  assertInstalled('chromium');
  const allAreas = readdirSync(SCENE_DIRECTORY).map((file) => path.parse(file).name);
  const selectors = positionals.length > 0 ? positionals : allAreas;
  const scenes = (await Promise.all(selectors.map(loadScenes))).flat();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  let problemCount = 0;
  if (!flags.running) {
    await startBackend();
    await startPreviewServer();
    const emptyScenes = scenes.filter(({ needsEmptyBackend }) => needsEmptyBackend);
    problemCount += await renderScenes(browser, emptyScenes);
    await seedBackend();
  }
  const seededScenes = scenes.filter(({ needsEmptyBackend }) => !needsEmptyBackend);
  problemCount += await renderScenes(browser, seededScenes);
  if (problemCount > 0) throw new CommandError(`The scenes have ${problemCount} problems.`);
});
