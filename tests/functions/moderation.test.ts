import { fetchTrip, updateTrip } from '@/services/trips/trips';

import { firestore } from '../../functions/src/common/firestore';
import { deleteInsight, publishInsight } from '../../functions/src/compose';
import { moderateContent, reportContent } from '../../functions/src/moderation';
import { setUserRole } from '../../functions/src/moderation/roles';
import { createTestBackend } from '../support/backend';
import { runCallable } from '../support/callables';
import { findDocuments, readDocument } from '../support/database';
import { buildPublishRequest, seedInsight } from '../support/fixtures/insights';
import { removeModerationRecords } from '../support/fixtures/social';
import { seedTrip } from '../support/fixtures/trips';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const createUsers = (count) => Promise.all(Array.from({ length: count }, () => createTestUser()));
const toTarget = (targetType, { id }) => ({ targetType, targetId: id });
const sendReport = (user, target) =>
  runCallable(reportContent, user, { ...target, reason: 'spam' });
const readStatus = async ({ targetId }) => (await readDocument(`insights/${targetId}`)).status;
const listReports = ({ targetId }) => findDocuments('reports', { targetId });
const waitForStatus = (target, status) =>
  waitUntil(async () => expect(await readStatus(target)).toBe(status));

let moderator;
let author;
let reporters;
let insight;

const applyAction = (action, target, user = moderator) =>
  runCallable(moderateContent, user, { ...target, action });
const seedInsightTarget = async () =>
  toTarget('insight', await seedInsight(author, { createdAt: 1000 }));

async function sendReports(users, target) {
  for (const user of users) await sendReport(user, target);
}

beforeAll(async () => {
  moderator = await createTestUser({ role: 'moderator' });
});
beforeEach(async () => {
  [author, ...reporters] = await createUsers(4);
  insight = await seedInsightTarget();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await removeModerationRecords(author.id);
});

describe('reportContent', () => {
  test('stores an open report', async () => {
    const { reportId } = await sendReport(reporters[0], insight);

    expect(await readDocument(`reports/${reportId}`)).toMatchObject({
      id: `${insight.targetId}_${reporters[0].id}`,
      insightId: insight.targetId,
      reporterId: reporters[0].id,
      targetOwnerId: author.id,
      reason: 'spam',
      status: 'open',
      createdAt: expect.anything(),
    });
  });

  test('counts repeated reports of one user once', async () => {
    await sendReports([reporters[0], reporters[0], reporters[1]], insight);

    expect(await listReports(insight)).toHaveLength(2);
    expect(await readStatus(insight)).toBe('published');
  });

  test('hides an insight that has the id of a profile its reporters have reported', async () => {
    await sendReports(reporters, toTarget('user', author));
    await seedInsight(author, { id: author.id, createdAt: 1000 });
    const target = toTarget('insight', author);

    await sendReports(reporters, target);

    expect(await readStatus(target)).toBe('hidden');
  });

  test('counts repeated reports once when a profile has the same id', async () => {
    await sendReport(reporters[0], toTarget('user', author));
    await seedInsight(author, { id: author.id, createdAt: 1000 });

    await sendReports([reporters[0], reporters[0]], toTarget('insight', author));

    expect(await findDocuments('reports', { insightId: author.id })).toHaveLength(1);
  });

  test('hides an insight at the third report', async () => {
    await sendReports(reporters, insight);

    expect(await readStatus(insight)).toBe('hidden');
  });

  test('hides an insight once under ten concurrent reports', async () => {
    const users = await createUsers(10);
    const snapshots = await Promise.all(
      users.map(async (user) => {
        await sendReport(user, insight);
        return firestore.doc(`insights/${insight.targetId}`).get();
      }),
    );

    const hideTimes = snapshots
      .filter((snapshot) => snapshot.get('status') === 'hidden')
      .map(({ updateTime }) => updateTime.valueOf());
    expect(new Set(hideTimes).size).toBe(1);
    expect(await listReports(insight)).toHaveLength(10);
    expect(await readStatus(insight)).toBe('hidden');
  });

  test('leaves a trip visible after three reports', async () => {
    const { trip } = await seedTrip(author.id, { visibility: 'public' });
    await sendReports(reporters, toTarget('trip', trip));

    expect(await listReports(toTarget('trip', trip))).toHaveLength(3);
    expect(await readDocument(`trips/${trip.id}`)).toMatchObject({ moderationStatus: 'visible' });
  });

  test("refuses a report of the caller's own insight or profile", async () => {
    for (const target of [insight, toTarget('user', author)]) {
      await expect(sendReport(author, target)).rejects.toMatchObject({
        code: 'failed-precondition',
      });
    }
  });

  test('answers not-found alike for a private and a missing trip', async () => {
    const { trip } = await seedTrip(author.id);
    for (const target of [toTarget('trip', trip), toTarget('trip', { id: 'missing' })]) {
      await expect(sendReport(reporters[0], target)).rejects.toMatchObject({ code: 'not-found' });
    }
  });

  test('refuses an unknown reason', async () => {
    await expect(
      runCallable(reportContent, reporters[0], { ...insight, reason: 'boring' }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('refuses the 21st report in an hour', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await sendReports(Array(20).fill(reporters[0]), insight);

    await expect(sendReport(reporters[0], insight)).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });
});

describe('moderateContent', () => {
  test.each(['restrict', 'restore'])('refuses action %s to a traveler', async (action) => {
    await expect(applyAction(action, insight, author)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('hides an insight and resolves its reports', async () => {
    await sendReport(reporters[0], insight);
    await applyAction('restrict', insight);

    expect(await readStatus(insight)).toBe('hidden');
    expect(await listReports(insight)).toMatchObject([{ status: 'resolved' }]);
  });

  test('keeps a restored insight published when the same three report again', async () => {
    await sendReports(reporters, insight);
    await applyAction('restore', insight);
    await sendReports(reporters, insight);

    expect(await readStatus(insight)).toBe('published');
  });

  test('hides a restored insight again when three other users report it', async () => {
    await sendReports(reporters, insight);
    await applyAction('restore', insight);
    await sendReports(await createUsers(3), insight);

    expect(await readStatus(insight)).toBe('hidden');
  });

  test('resolves the reports of a deleted insight without restoring it', async () => {
    await sendReport(reporters[0], insight);
    await runCallable(deleteInsight, author, { insightId: insight.targetId });
    await applyAction('restore', insight);

    expect(await readStatus(insight)).toBe('deleted');
    expect(await listReports(insight)).toMatchObject([{ status: 'resolved' }]);
  });

  test('hides a trip from travelers until it is restored', async () => {
    const { trip } = await seedTrip(author.id, { visibility: 'public' });
    const backend = await createTestBackend(reporters[0]);

    await applyAction('restrict', toTarget('trip', trip));
    expect(await fetchTrip(backend, trip.id)).toBeNull();
    await applyAction('restore', toTarget('trip', trip));
    expect(await fetchTrip(backend, trip.id)).toMatchObject({ id: trip.id });
  });

  test('refuses to suspend a moderator', async () => {
    await expect(applyAction('restrict', toTarget('user', moderator))).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });
});

describe('suspension', () => {
  const suspendAuthor = () => applyAction('restrict', toTarget('user', author));

  test('stops the writes of a session that is already signed in', async () => {
    const { trip } = await seedTrip(author.id);
    const backend = await createTestBackend(author);
    await suspendAuthor();

    const refusal = { code: 'permission-denied' };
    await expect(updateTrip(backend, trip.id, { title: 'New' })).rejects.toMatchObject(refusal);
    await expect(runCallable(publishInsight, author, buildPublishRequest())).rejects.toMatchObject(
      refusal,
    );
  });

  test('hides trips and insights', async () => {
    const { trip } = await seedTrip(author.id, { visibility: 'public' });
    await suspendAuthor();

    expect(await fetchTrip(await createTestBackend(reporters[0]), trip.id)).toBeNull();
    await waitForStatus(insight, 'hidden');
  });

  test('when lifted, publishes only the insights that it hid', async () => {
    const reportedInsight = await seedInsightTarget();
    await sendReports(reporters, reportedInsight);
    await suspendAuthor();
    await waitForStatus(insight, 'hidden');
    await applyAction('restore', toTarget('user', author));

    await waitForStatus(insight, 'published');
    expect(await readStatus(reportedInsight)).toBe('hidden');
  });

  test('keeps a restored insight hidden', async () => {
    await sendReports(reporters, insight);
    await suspendAuthor();
    await applyAction('restore', insight);

    expect(await readStatus(insight)).toBe('hidden');
  });
});

test('publishInsight refuses a slur and stores nothing', async () => {
  const request = buildPublishRequest({ title: 'Run by faggots' });

  await expect(runCallable(publishInsight, author, request)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
  expect(await readDocument(`insights/${request.insightId}`)).toBeNull();
});

describe('setUserRole', () => {
  test('grants access to moderator functions', async () => {
    const [user] = reporters;
    await setUserRole(`@${user.username.toUpperCase()}`, 'moderator');
    await expect(applyAction('restore', insight, user)).resolves.toEqual({});
  });

  test('removes access to moderator functions', async () => {
    const user = await createTestUser({ role: 'moderator' });
    await setUserRole(user.username, 'traveler');
    await expect(applyAction('restore', insight, user)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('rejects an unknown username', async () => {
    await expect(setUserRole('no_such_user', 'moderator')).rejects.toThrow(
      'No user has username=no_such_user.',
    );
  });
});
