import { screen, waitFor } from '@testing-library/react-native';
import { reportContentContract } from '@wayleaf/domain';

import { callFunction } from '@/services/common/callFunction';

import { createTestBackend } from '../backend';
import { navigate, renderApp } from '../renderApp';
import { createTestUser } from '../users';

export const waitForRemoval = (text) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

export async function reportInsightAsNewUser(insight) {
  const backend = await createTestBackend(await createTestUser());
  const request = { targetType: 'insight', targetId: insight.id, reason: 'spam' };
  await callFunction(backend, reportContentContract, request);
}

export async function openReportQueue() {
  await renderApp({ user: await createTestUser({ role: 'moderator' }) });
  await navigate('Reports');
}
