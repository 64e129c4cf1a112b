import { onAuthStateChanged } from 'firebase/auth';

import { getSignedInUid, watchSignedInUid } from './session';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));

function startSession(storedUid) {
  const auth = { currentUser: null };
  const reportedUids = [];
  watchSignedInUid(
    auth,
    async () => storedUid,
    (uid) => reportedUids.push(uid),
  );
  const [, listener] = onAuthStateChanged.mock.lastCall;
  function setAuthUser(authUser) {
    auth.currentUser = authUser;
    listener(authUser);
  }
  return { auth, reportedUids, setAuthUser };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the stored account when Firebase has not responded after 2 seconds', async () => {
  const { reportedUids } = startSession('maya');
  await jest.advanceTimersByTimeAsync(2000);
  expect(reportedUids).toEqual(['maya']);
});

test('provides the stored uid while Firebase has no current user', async () => {
  const { auth } = startSession('maya');
  await jest.advanceTimersByTimeAsync(2000);
  expect(getSignedInUid(auth)).toBe('maya');
});

test('ignores the stored account when Firebase responds in time', async () => {
  const { reportedUids, setAuthUser } = startSession('maya');
  setAuthUser(null);
  await jest.advanceTimersByTimeAsync(2000);
  expect(reportedUids).toEqual([null]);
});

test('signs the stored account out when Firebase rejects its sign-in later', async () => {
  const { auth, reportedUids, setAuthUser } = startSession('maya');
  await jest.advanceTimersByTimeAsync(2000);
  setAuthUser(null);
  expect(reportedUids).toEqual(['maya', null]);
  expect(getSignedInUid(auth)).toBeNull();
});
