import {
  isActiveUser,
  isRevokedSession,
  type CallableContract,
  type CallableOutput,
  type ParsedRequest,
  type User,
} from '@wayleaf/domain';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';

import { createCallableError } from './errors';
import { fetchEntity } from './firestore';
import { enforceRateLimit } from './rateLimit';

/** In JSON characters. The largest valid request has about 40,000. */
const MAX_REQUEST_LENGTH = 64_000;

interface CallerOptions extends CallableOptions {
  requiresModerator?: boolean;
  /** Set for the calls that a suspended user keeps, such as export and account deletion. */
  allowsSuspendedUser?: boolean;
  /** Accepts a user record without a profile. The handler must read no profile field. */
  allowsOnboardingUser?: boolean;
}

export function parseRequest<Contract extends CallableContract>(
  contract: Contract,
  data: unknown,
): ParsedRequest<Contract> {
  // Zod validates every element of an overlong array, which can exhaust the instance's memory.
  if (JSON.stringify(data ?? null).length > MAX_REQUEST_LENGTH) {
    const message = `${contract.name}: invalid request: longer than ${MAX_REQUEST_LENGTH} characters.`;
    throw createCallableError('invalid-argument', message, { field: 'request' });
  }
  const result = contract.request.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue.path.join('.') || 'request';
  const reason = issue.message.slice(0, 200);
  throw createCallableError('invalid-argument', `${contract.name}: invalid ${field}: ${reason}`, {
    field,
  });
}

async function fetchAuthorizedUser(uid: string, options: CallerOptions): Promise<User> {
  const user = await fetchEntity<User>(`users/${uid}`);
  if (!user || (!user.username && !options.allowsOnboardingUser)) {
    throw createCallableError('failed-precondition', `User ${uid} has not completed onboarding.`, {
      userMessage: 'Finish setting up your profile first.',
    });
  }
  if (!isActiveUser(user) && !(user.status === 'suspended' && options.allowsSuspendedUser)) {
    throw createCallableError('permission-denied', `User ${uid} has status=${user.status}.`, {
      userMessage: `This account has been ${user.status}.`,
    });
  }
  if (options.requiresModerator && user.role !== 'moderator') {
    throw createCallableError('permission-denied', `User ${uid} does not have role=moderator.`);
  }
  return user;
}

/** Serves `contract` to onboarded users. The request is validated before any read or write. */
export function defineCallable<Contract extends CallableContract>(
  contract: Contract,
  handleRequest: (
    request: ParsedRequest<Contract>,
    user: User,
    call: CallableRequest,
  ) => Promise<CallableOutput<Contract>>,
  options: CallerOptions = {},
): CallableFunction<unknown, Promise<CallableOutput<Contract>>> {
  return onCall(options, async (call) => {
    if (!call.auth) {
      throw createCallableError('unauthenticated', `${contract.name} requires an ID token.`);
    }
    const request = parseRequest(contract, call.data);
    const user = await fetchAuthorizedUser(call.auth.uid, options);
    if (isRevokedSession(user, call.auth.token.auth_time)) {
      throw createCallableError('unauthenticated', `The session of user ${user.id} was revoked.`);
    }
    await enforceRateLimit(user.id, contract.name, contract.rateLimit);
    return handleRequest(request, user, call);
  });
}
