import { getErrorText } from '@/services/common/errors';
import { writeItemChanges } from '@/services/plans/planWrites';
import { updateStories } from '@/services/trips/trips';

import { createTestBackend } from '../support/backend';
import { createTestId } from '../support/database';
import { createTestUser } from '../support/users';

test('a refused plan write names the likely cause', async () => {
  const user = await createTestUser();
  const backend = await createTestBackend(user);
  const key = { ownerId: user.id, planId: createTestId() };
  const changes = { addedItems: [], removedItems: [], updatesById: new Map() };

  expect(await writeItemChanges(backend, key, changes).catch(getErrorText)).toBe(
    "That wasn't saved. The plan may have been changed or deleted on another device.",
  );
});

test('a refused story write names the likely cause', async () => {
  const backend = await createTestBackend(await createTestUser());
  const draft = { '2026-05-01': 'Sardines by the river.' };

  expect(await updateStories(backend, createTestId(), draft).catch(getErrorText)).toBe(
    "Your story wasn't saved. The trip may have been changed or deleted on another device.",
  );
});
