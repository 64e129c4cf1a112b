import type { CallableContract, CallableInput, CallableOutput } from '@wayleaf/domain';
import { httpsCallable } from 'firebase/functions';

import type { Backend } from './backend';
import { REQUEST_TIMEOUT_MS, sendRequest } from './request';

export async function callFunction<Contract extends CallableContract>(
  { functions }: Backend,
  contract: Contract,
  request: CallableInput<Contract>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<CallableOutput<Contract>> {
  const callable = httpsCallable(functions, contract.name, { timeout: timeoutMs });
  const parsedRequest = contract.request.parse(request);
  const response = await sendRequest(() => callable(parsedRequest), timeoutMs);
  return response.data;
}
