import type { Page } from 'playwright-core';

import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/testLogins';
import { createTestId, writeDocument } from '../../../tests/support/database';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import { applyNetworkState } from '../networkStates';
import { LONG_TEXT_LOGIN, type Scene } from '../scene';
import { fillField, pressButtons, scrollToText, waitForText } from '../steps';

async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButtons(page, 'Sign in');
}

async function signInWithStatus(page: Page, status: string): Promise<void> {
  const { id, email, password } = await createTestUser();
  await writeDocument(`users/${id}`, { status });
  await submitSignIn(page, email, password);
}

async function signInWithoutBackend(page: Page): Promise<void> {
  await applyNetworkState(page, 'unanswered');
  await submitSignIn(page, TEST_LOGINS.traveler.email, TEST_PASSWORD);
}

async function fillProfileSetup(page: Page): Promise<void> {
  await fillField(page, 'Email', `${createTestId()}@example.test`);
  await pressButtons(page, 'Create an account');
  await fillField(page, 'Password', 'correct horse');
  await page.getByRole('checkbox').click();
  await pressButtons(page, 'Create account');
  await fillField(page, 'Username', createTestId('sam_'));
  for (const name of ['Food', 'Hidden gems', 'Cafes']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByText('Travelers will see you as').waitFor();
}

async function openSignOutDialog({ page }: Preview): Promise<void> {
  await pressButtons(page, 'Sign out');
  await page.getByText('Sign out of Wayleaf?').waitFor();
}

async function openReauthentication({ page }: Preview): Promise<void> {
  await fillField(page, 'New password', 'correct horse');
  await pressButtons(page, 'Save password');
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
    await pressButtons(page, 'Google');
    await pressButtons(page, 'Simulate a failure');
  }),
  createSignedOutScene('sign-up-invalid', 'Accept the terms', async (page) => {
    await pressButtons(page, 'Create an account');
    await pressButtons(page, 'Create account');
  }),
  createSignedOutScene('reset-password', 'Forgot your password?', (page) =>
    pressButtons(page, 'Forgot password?'),
  ),
  createSignedOutScene('email-code', 'Check your email', async (page) => {
    await fillField(page, 'Email', `${createTestId()}@example.test`);
    await pressButtons(page, 'Email a code');
    await pressButtons(page, 'Send code');
  }),
  createSignedOutScene('onboarding-profile', 'Set up your profile', fillProfileSetup),
  createSignedOutScene('onboarding-delete', 'Delete your account for good?', async (page) => {
    await fillProfileSetup(page);
    await pressButtons(page, 'Delete account');
    await fillField(page, 'Current password', 'correct horse');
    await pressButtons(page, 'Confirm');
  }),
  createSignedOutScene('onboarding-import', 'Fill in your map', async (page) => {
    await fillProfileSetup(page);
    await pressButtons(page, 'Continue');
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
  { name: 'change-password', route: ['ChangePassword'] },
  { name: 'edit-profile-long-text', login: LONG_TEXT_LOGIN, route: ['EditProfile'] },
  {
    name: 'settings-end',
    route: ['Settings'],
    prepare: ({ page }) => scrollToText(page, 'Sign out'),
  },
  { name: 'create-menu', prepare: ({ page }) => pressButtons(page, 'Create') },
  {
    name: 'account-loading',
    login: null,
    expectedState: 'loading',
    async prepare({ page }: Preview): Promise<void> {
      await signInWithoutBackend(page);
      await page.getByLabel('Loading your account').waitFor();
    },
  },
  {
    ...createSignedOutScene('account-error', "That didn't load", signInWithoutBackend),
    expectedState: 'error',
  },
  {
    name: 'crash',
    expectedState: 'error',
    // The screen throws while rendering, because its required `tripId` is missing.
    route: ['TripReplay'],
    prepare: ({ page }) => waitForText(page, 'Wayleaf lost its way'),
  },
];
