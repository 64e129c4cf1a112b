import { sendEmailCode, verifyEmailCode } from '../../../functions/src/accounts';
import { createTestId } from '../database';
import { fetchEmailCode } from '../inbox';

export const createEmail = () => `${createTestId()}@example.test`;

/** Each call has a caller address of its own unless `forwardedFor` is given. */
export function runSignInCallable(callable, data, { forwardedFor = createTestId(), uid } = {}) {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  return callable.run({ data, rawRequest, auth: uid && { uid } });
}

export const sendCode = (email, caller) => runSignInCallable(sendEmailCode, { email }, caller);
export const verifyCode = (email, code, caller) =>
  runSignInCallable(verifyEmailCode, { email, code }, caller);

export async function receiveCode(email) {
  await sendCode(email);
  return fetchEmailCode(email);
}

export async function signInByCode(email, caller) {
  const { customToken } = await verifyCode(email, await receiveCode(email), caller);
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

/** Holds the clock still, so that calls share one rate-limit window. */
export function setCurrentTime(time) {
  jest.spyOn(Date, 'now').mockReturnValue(time);
}
