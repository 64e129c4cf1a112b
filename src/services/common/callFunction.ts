import type { CallableContract, CallableInput, CallableOutput } from '@wayleaf/domain';
import { httpsCallable } from 'firebase/functions';

import type { Backend } from './backend';
import { AppError, getErrorCode } from './errors';
import { REQUEST_TIMEOUT_MS, sendRequest } from './request';

/** The SDK reports a network failure with this message; a function's own failure has `INTERNAL`. */
function isNetworkFailure(error: Error): boolean {
  return getErrorCode(error) === 'functions/internal' && error.message === 'internal';
}

export async function callFunction<Contract extends CallableContract>(
  { functions }: Backend,
  contract: Contract,
  request: CallableInput<Contract>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<CallableOutput<Contract>> {
  const callable = httpsCallable(functions, contract.name, { timeout: timeoutMs });
  const parsedRequest = contract.request.parse(request);
  const response = await sendRequest(() => callable(parsedRequest), timeoutMs).catch(
    (error: Error) => {
      if (!isNetworkFailure(error)) throw error;
      throw new AppError('unavailable', `${contract.name} received no response.`);
    },
  );
  return response.data;
}
