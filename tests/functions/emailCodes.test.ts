import { getAuth } from 'firebase-admin/auth';

import { getEmailCodeReference } from '../../functions/src/accounts/emailCodeStore';
import { adminApp } from '../../functions/src/common/firestore';
import { createTestId } from '../support/database';
import {
  createEmail,
  receiveCode,
  sendCode,
  setCurrentTime,
  signInByCode,
  verifyCode,
} from '../support/flows/emailSignIn';
import { fetchEmailCode } from '../support/inbox';
import { createTestUser } from '../support/users';

const auth = getAuth(adminApp);
const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');
const countFulfilled = (results) => results.filter(({ status }) => status === 'fulfilled').length;

afterEach(() => jest.restoreAllMocks());

describe('emailed codes', () => {
  it('creates a verified account for a new address', async () => {
    const email = createEmail();
    const uid = await signInByCode(email);
    expect(await auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  it('accepts an address and a code as people type them', async () => {
    const email = createEmail();
    await sendCode(` ${email.toUpperCase()} `);
    const code = await fetchEmailCode(email);
    await expect(verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)} `)).resolves.toBeDefined();
  });

  it('replies alike for a known and an unknown address', async () => {
    const { email } = await createTestUser();
    expect([await sendCode(email), await sendCode(createEmail())]).toEqual([{}, {}]);
  });

  it('stores neither the code nor the address', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    const stored = (await getEmailCodeReference(email).get()).data();
    expect(Object.keys(stored).sort()).toEqual(['attemptCount', 'codeHash', 'expiresAt', 'salt']);
    expect(stored.codeHash.includes(code)).toBe(false);
  });

  it('sets a code to expire in 10 minutes', async () => {
    const email = createEmail();
    const sentAt = Date.now();
    setCurrentTime(sentAt);
    await sendCode(email);
    const stored = await getEmailCodeReference(email).get();
    expect(stored.get('expiresAt').toMillis() - sentAt).toBe(600_000);
  });

  it('refuses an expired code', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await getEmailCodeReference(email).update({ expiresAt: new Date() });
    await expect(verifyCode(email, code)).rejects.toThrow('result=expired');
  });

  it("refuses another address's code", async () => {
    const code = await receiveCode(createEmail());
    await expect(verifyCode(createEmail(), code)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    const results = await Promise.allSettled([verifyCode(email, code), verifyCode(email, code)]);
    expect(countFulfilled(results)).toBe(1);
  });

  it('accepts the code on the fifth attempt', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    for (let attempt = 0; attempt < 4; attempt++) {
      await expect(verifyCode(email, getIncorrectCode(code))).rejects.toThrow('result=incorrect');
    }
    await expect(verifyCode(email, code)).resolves.toBeDefined();
  });

  it('refuses the code after five incorrect attempts, two of them concurrent', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    const submitIncorrectCode = () => verifyCode(email, getIncorrectCode(code));
    for (let attempt = 0; attempt < 3; attempt++) await Promise.allSettled([submitIncorrectCode()]);
    await Promise.allSettled([submitIncorrectCode(), submitIncorrectCode()]);
    await expect(verifyCode(email, code)).rejects.toThrow('result=exhausted');
  });

  it('refuses a sixth code for one address within an hour', async () => {
    const email = createEmail();
    setCurrentTime(Date.now());
    await Promise.all(Array.from({ length: 5 }, () => sendCode(email)));
    await expect(sendCode(email)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  it('limits a caller by the last forwarded address', async () => {
    const callerAddress = createTestId();
    const sendAsCaller = () =>
      sendCode(createEmail(), { forwardedFor: `${createTestId()}, ${callerAddress}` });
    setCurrentTime(Date.now());
    await Promise.all(Array.from({ length: 30 }, sendAsCaller));
    await expect(sendAsCaller()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });
});
