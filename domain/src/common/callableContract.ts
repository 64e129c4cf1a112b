import type { z } from 'zod';

export interface RateLimit {
  maxCalls: number;
  windowSeconds: number;
}

/** Declares a callable function once, for the app that calls it and the server that serves it. */
export interface CallableContract {
  name: string;
  /** Bounds every string and array, which is the callable's size limit. */
  request: z.ZodTypeAny;
  /** Carries the response type; responses are not validated at run time. */
  response: z.ZodTypeAny;
  /** Per caller. */
  rateLimit: RateLimit;
}

export type CallableInput<Contract extends CallableContract> = z.input<Contract['request']>;
export type ParsedRequest<Contract extends CallableContract> = z.output<Contract['request']>;
export type CallableOutput<Contract extends CallableContract> = z.output<Contract['response']>;

/** The `details` of a callable's error. */
export interface CallableErrorDetails {
  /** Shown to the user as it is. */
  userMessage?: string;
  [field: string]: unknown;
}
