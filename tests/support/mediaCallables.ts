import * as mediaCallables from '../../functions/src/media/callables';
import { runCallable } from './callables';

/** Replaces `callFunction` to run the handlers in this process, with this process's bucket. */
export const callFunction = jest.fn((backend, contract, request) =>
  runCallable(mediaCallables[contract.name], { id: backend.auth.currentUser.uid }, request),
);
