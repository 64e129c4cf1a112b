import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { TEST_LOGINS } from '../../dev/testLogins';
import { openPreview } from '../../tests/support/preview';
import { findAxeViolations, findSmallTargets } from './accessibility';
import { trackImageRequests } from './imageRequests';
import { applyNetworkState, type NetworkState } from './networkStates';
import type { Scene } from './scene';

const TRANSITION_MS = 700;
const REPAINT_MS = 150;
const CONTENT_TIMEOUT_MS = 30_000;
/** The time within which a screen must leave its loading state when the server never answers. */
const CLEAR_STATE_TIMEOUT_MS = 10_000;

const LOAD_ERROR_TITLE = "That didn't load";

export interface Appearance {
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
}

interface CaptureOptions {
  browser: Browser;
  appearances: Appearance[];
  networkState?: NetworkState;
  outputDirectory: string;
}

async function waitUntilLoaded(page: Page, timeoutMs: number): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  await page.waitForFunction(
    () =>
      [...document.querySelectorAll('[aria-busy=true]')].every(
        (element) => !element.checkVisibility() || element.closest('[aria-hidden=true]'),
      ),
    undefined,
    { timeout: timeoutMs - TRANSITION_MS },
  );
}

/** Writes the scene's images and returns its errors and accessibility problems. */
export async function captureScene(scene: Scene, options: CaptureOptions): Promise<string[]> {
  const { browser, appearances, networkState, outputDirectory } = options;
  const login = scene.login === undefined ? TEST_LOGINS.traveler : (scene.login ?? undefined);
  const preview = await openPreview({ browser, login, ...appearances[0] });
  const { page } = preview;
  const waitForImages = trackImageRequests(page, CONTENT_TIMEOUT_MS);
  const problems: string[] = [];

  async function captureImages(name: string): Promise<void> {
    const checkedSchemes = new Set<string>();
    for (const { colorScheme, viewport } of appearances) {
      const isResized = viewport.width !== page.viewportSize()?.width;
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await page.waitForTimeout(isResized ? TRANSITION_MS : REPAINT_MS);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
      if (name.endsWith('-loading')) continue;
      problems.push(...(await findSmallTargets(page)));
      // Labels and contrast don't depend on the viewport.
      if (!checkedSchemes.has(colorScheme)) problems.push(...(await findAxeViolations(page)));
      checkedSchemes.add(colorScheme);
    }
  }

  try {
    page.setDefaultTimeout(CONTENT_TIMEOUT_MS);
    if (networkState) {
      if (login) await preview.navigate('Tabs');
      await applyNetworkState(page, networkState);
    }
    if (scene.route) await preview.navigate(...scene.route);

    if (networkState === 'unanswered') {
      const clearState = waitUntilLoaded(page, CLEAR_STATE_TIMEOUT_MS);
      await Promise.all([captureImages(`${scene.name}-loading`), clearState]);
      await captureImages(`${scene.name}-error`);
    } else if (networkState === 'offline') {
      await waitUntilLoaded(page, CLEAR_STATE_TIMEOUT_MS);
      await captureImages(`${scene.name}-offline`);
    } else {
      await scene.prepare?.(preview);
      if (scene.expectedState !== 'loading') await waitUntilLoaded(page, CONTENT_TIMEOUT_MS);
      await waitForImages();
      await captureImages(scene.name);
      if (scene.expectedState === 'error') return [...new Set(problems)];
      if (await page.getByText(LOAD_ERROR_TITLE).first().isVisible())
        problems.push('A request failed.');
      problems.push(...preview.errors.map((error) => `console: ${error.slice(0, 300)}`));
    }
  } catch (error) {
    problems.push(String(error).slice(0, 300));
    await page.screenshot({ path: path.join(outputDirectory, `${scene.name}-failed.png`) });
  } finally {
    await preview.close();
  }
  return [...new Set(problems)];
}
