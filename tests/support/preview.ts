import { execFileSync } from 'node:child_process';

import { chromium, type Browser, type Page } from 'playwright-core';

import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { TEST_PASSWORD } from '../../dev/testLogins';

const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.expo}`;
const LOAD_TIMEOUT_MS = 240_000;

export interface PreviewOptions {
  /** Omit to stay signed out. */
  login?: { email: string };
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  /** A browser to reuse; otherwise one is launched, and `close` closes it. */
  browser?: Browser;
}

export interface Preview {
  page: Page;
  /** Uncaught exceptions and console errors so far. */
  errors: string[];
  navigate(name: string, params?: object): Promise<void>;
  close(): Promise<void>;
}

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** Opens the browser preview that `npm run dev` or `npm test` serves. */
export async function openPreview(options: PreviewOptions = {}): Promise<Preview> {
  const { login, colorScheme = 'light', viewport = { width: 390, height: 844 } } = options;
  const browser = options.browser ?? (await launchBrowser());
  const context = await browser.newContext({ colorScheme, viewport, locale: 'en-IE' });
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  // Fast Refresh would reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  await page.goto(PREVIEW_URL, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction('window.wayleafPreview').catch((cause) => {
    throw new Error(`The preview did not start: ${errors.join('\n')}`, { cause });
  });
  if (login) {
    await page.evaluate(`wayleafPreview.signIn('${login.email}', '${TEST_PASSWORD}')`);
  }

  return {
    page,
    errors,
    async navigate(name, params) {
      await page.waitForFunction('wayleafPreview.navigationRef.isReady()');
      await page.evaluate(
        `wayleafPreview.navigationRef.navigate('${name}', ${JSON.stringify(params)})`,
      );
    },
    async close() {
      await page.evaluate('window.wayleafPreview?.close()');
      await (options.browser ? context.close() : browser.close());
    },
  };
}
