import type { Page } from 'playwright-core';

import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/testLogins';
import { createTestId, writeDocument } from '../../../tests/support/database';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import { applyNetworkState } from '../networkStates';
import type { Scene } from '../scene';

const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();
const fillField = (page: Page, label: string, text: string): Promise<void> =>
  page.getByLabel(label, { exact: true }).last().fill(text);

async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

async function signInWithStatus(page: Page, status: string): Promise<void> {
  const { id, email, password } = await createTestUser();
  await writeDocument(`users/${id}`, { status });
  await submitSignIn(page, email, password);
}

async function fillProfileSetup(page: Page): Promise<void> {
  await fillField(page, 'Email', `${createTestId()}@example.test`);
  await pressButton(page, 'Create an account');
  await fillField(page, 'Password', 'correct horse');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
  await fillField(page, 'Username', createTestId('sam_'));
  for (const name of ['Food', 'Hidden gems', 'Cafes']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByText('Travelers will see you as').waitFor();
}

async function openSignOutDialog({ page }: Preview): Promise<void> {
  await pressButton(page, 'Sign out');
  await page.getByText('Sign out of Wayleaf?').waitFor();
}

async function openReauthentication({ page }: Preview): Promise<void> {
  await fillField(page, 'New password', 'correct horse');
  await pressButton(page, 'Save password');
  await page.getByLabel('Current password').waitFor();
}

/** `expectedText` is what the page shows once the scene is ready. */
function createSignedOutScene(
  name: string,
  expectedText: string,
  performSteps?: (page: Page) => Promise<void>,
): Scene {
  return {
    name,
    login: null,
    async prepare({ page }) {
      await performSteps?.(page);
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createSignedOutScene('sign-in', 'New here?'),
  createSignedOutScene('sign-in-offline', "You're offline", async (page) => {
    await page.getByText('New here?').waitFor();
    await applyNetworkState(page, 'offline');
    await submitSignIn(page, TEST_LOGINS.traveler.email, TEST_PASSWORD);
  }),
  createSignedOutScene('sign-in-google-failure', "Google couldn't sign you in", async (page) => {
    await pressButton(page, 'Google');
    await pressButton(page, 'Simulate a failure');
  }),
  createSignedOutScene('sign-up-invalid', 'Accept the terms', async (page) => {
    await pressButton(page, 'Create an account');
    await pressButton(page, 'Create account');
  }),
  createSignedOutScene('reset-password', 'Forgot your password?', (page) =>
    pressButton(page, 'Forgot password?'),
  ),
  createSignedOutScene('email-code', 'Check your email', async (page) => {
    await fillField(page, 'Email', `${createTestId()}@example.test`);
    await pressButton(page, 'Email a code');
    await pressButton(page, 'Send code');
  }),
  createSignedOutScene('onboarding-profile', 'Set up your profile', fillProfileSetup),
  createSignedOutScene('onboarding-delete', 'Delete your account for good?', async (page) => {
    await fillProfileSetup(page);
    await pressButton(page, 'Delete account');
    await fillField(page, 'Current password', 'correct horse');
    await pressButton(page, 'Confirm');
  }),
  createSignedOutScene('onboarding-import', 'Fill in your map', async (page) => {
    await fillProfileSetup(page);
    await pressButton(page, 'Continue');
  }),
  createSignedOutScene('suspended', 'Your account is suspended', (page) =>
    signInWithStatus(page, 'suspended'),
  ),
  createSignedOutScene('deleted', 'This account has been deleted', (page) =>
    signInWithStatus(page, 'deleted'),
  ),
  { name: 'settings', route: ['Settings'] },
  {
    name: 'settings-sign-out',
    login: TEST_LOGINS.moderator,
    route: ['Settings'],
    prepare: openSignOutDialog,
  },
  { name: 'edit-profile', route: ['EditProfile'] },
  { name: 'privacy-notice', route: ['Legal', { documentId: 'privacy' }] },
  {
    name: 'reauthenticate',
    route: ['ChangePassword'],
    prepare: openReauthentication,
  },
];
