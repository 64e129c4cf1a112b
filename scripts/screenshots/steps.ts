import type { Page } from 'playwright-core';

import { TEST_PASSWORD } from '../../dev/testLogins';
import type { Preview } from '../../tests/support/preview';

type TextMatcher = string | RegExp;

export function pressControl(
  page: Page,
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: TextMatcher,
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).first().click();
}

export async function pressButtons(page: Page, ...names: TextMatcher[]): Promise<void> {
  for (const name of names) await pressControl(page, 'button', name);
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

export function waitForText(page: Page, text: TextMatcher): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function scrollToText(page: Page, text: TextMatcher): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

/** For a scene with `login: null` that creates its own user. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.evaluate(`wayleafPreview.signIn('${email}', '${TEST_PASSWORD}')`);
  await page.getByRole('tab', { name: 'Profile' }).waitFor();
}

/** Chromium logs each HTTP 403 as a console error, also when `setMediaFault` caused it. */
export function discardRefusalErrors({ errors }: Preview): void {
  errors.splice(0, Infinity, ...errors.filter((error) => !error.includes('status of 403')));
}
