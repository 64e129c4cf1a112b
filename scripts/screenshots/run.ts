import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchBrowser } from '../../tests/support/preview';
import { seedBackend, startBackend } from '../localBackend/backend';
import { startPreviewServer } from '../localBackend/expo';
import { assertInstalled } from '../localBackend/prerequisites';
import { ROOT_DIRECTORY } from '../localBackend/processes';
import { addCleanup, CommandError, runCommand } from '../localBackend/runCommand';
import { captureScene, type Appearance } from './captureScene';
import { NETWORK_STATES } from './networkStates';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const QUICK_APPEARANCES: Appearance[] = [
  { colorScheme: 'light', viewport: REGULAR_VIEWPORT },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
];
const ALL_APPEARANCES: Appearance[] = [
  ...QUICK_APPEARANCES,
  { colorScheme: 'dark', viewport: REGULAR_VIEWPORT },
  { colorScheme: 'light', viewport: SMALL_VIEWPORT },
];

// Positionals are `area` or `area/scene-name-prefix`.
const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    running: { type: 'boolean' },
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

runCommand(async () => {
  assertInstalled('chromium');
  if (!flags.running) {
    await startBackend();
    await seedBackend();
    await startPreviewServer();
  }
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots');
  mkdirSync(outputDirectory, { recursive: true });
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  const allAreas = readdirSync(SCENE_DIRECTORY).map((file) => path.parse(file).name);
  const selectors = positionals.length > 0 ? positionals : allAreas;
  const appearances = flags.quick ? QUICK_APPEARANCES : ALL_APPEARANCES;
  let problemCount = 0;
  for (const scene of (await Promise.all(selectors.map(loadScenes))).flat()) {
    const hasStates = scene.hasNetworkStates && !flags['no-network-states'];
    for (const networkState of [undefined, ...(hasStates ? NETWORK_STATES : [])]) {
      const options = { browser, appearances, networkState, outputDirectory };
      const problems = await captureScene(scene, options);
      console.log([[scene.name, networkState].join(' ').trim(), ...problems].join('\n  '));
      problemCount += problems.length;
    }
  }
  if (problemCount > 0) throw new CommandError(`The scenes have ${problemCount} problems.`);
});
