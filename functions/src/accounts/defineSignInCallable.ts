import type { CallableContract, CallableOutput, ParsedRequest } from '@wayleaf/domain';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';

import { parseRequest } from '../common/defineCallable';
import { enforceRateLimit } from '../common/rateLimit';
import { hashIdentifier } from './hashIdentifier';

/** Google's front end appends the peer's address; the caller controls all earlier entries. */
function getCallerAddress({ rawRequest }: CallableRequest): string {
  const forwardedAddresses = String(rawRequest.headers['x-forwarded-for'] ?? '').split(',');
  return forwardedAddresses[forwardedAddresses.length - 1].trim();
}

/** Serves `contract` to callers who need not be signed in, with its rate limit per IP address. */
export function defineSignInCallable<Contract extends CallableContract>(
  contract: Contract,
  handleRequest: (
    request: ParsedRequest<Contract>,
    call: CallableRequest,
  ) => Promise<CallableOutput<Contract>>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<CallableOutput<Contract>>> {
  return onCall(options, async (call) => {
    const request = parseRequest(contract, call.data);
    const caller = hashIdentifier(getCallerAddress(call));
    await enforceRateLimit(caller, contract.name, contract.rateLimit);
    return handleRequest(request, call);
  });
}
