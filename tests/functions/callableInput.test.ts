import * as domain from '@wayleaf/domain';
import fc from 'fast-check';

import * as functions from '../../functions/src';
import { firestore } from '../../functions/src/common/firestore';
import { runCallable } from '../support/callables';
import { buildPublishRequest } from '../support/fixtures/insights';

const PROPERTY_OPTIONS = { seed: 20260501, numRuns: 50 };
const CALLER = { id: 'caller', email: 'caller@example.test' };
const MEDIA_ID = `public/caller/${'a'.repeat(32)}`;
const TARGET = { targetType: 'insight', targetId: 'insight' };

const VALID_REQUESTS = {
  askAssistant: { messageId: 'message', cityId: 'city', text: 'Should I tip?' },
  copyMedia: { sourceMediaId: MEDIA_ID, targetMediaId: MEDIA_ID },
  deleteAccount: {},
  deleteInsight: { insightId: 'insight' },
  getCityGuide: { cityId: 'city' },
  listSharedPlans: { cursor: 1 },
  moderateContent: { ...TARGET, action: 'restrict' },
  openSharedPlan: { shareToken: 'token' },
  proposeItinerary: { cityId: 'city', dayCount: 2, interests: ['food'] },
  publishInsight: buildPublishRequest({ media: [{ mediaId: MEDIA_ID, type: 'photo' }] }),
  removeMedia: { mediaId: MEDIA_ID },
  reportContent: { ...TARGET, reason: 'spam' },
  requestDataExport: {},
  reverseGeocodeCoordinates: { coordinates: [{ lat: 1, lng: 1 }] },
  searchCities: { query: 'Rome' },
  searchInsights: { query: 'coffee' },
  sendEmailCode: { email: CALLER.email },
  setPlanSharing: { planId: 'plan', isShared: true },
  signMediaDownloads: { objects: [{ mediaId: MEDIA_ID, variant: 'display' }] },
  signMediaUpload: {
    mediaId: MEDIA_ID,
    display: { contentType: 'image/jpeg', sizeBytes: 1 },
    thumbnailSizeBytes: 1,
  },
  syncSessionRevocation: {},
  verifyEmailCode: { email: CALLER.email, code: '123456' },
};

const callableNames = Object.keys(functions).filter(
  (name) => functions[name].__endpoint.callableTrigger,
);

/** Every copy of `value` in which one field, at any depth, is replaced by `replaceField`. */
function listVariants(value, replaceField) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, field]) =>
    [replaceField(field), ...listVariants(field, replaceField)].map((replacement) =>
      Object.assign(structuredClone(value), { [key]: replacement }),
    ),
  );
}

function enlargeField(field, factor) {
  if (Array.isArray(field)) return Array(factor).fill(field[0]);
  return typeof field === 'number' ? 1e15 * factor : String(field).repeat(factor);
}

function isBoundedPattern({ kind, regex }) {
  return kind === 'regex' && /^\^[^*+]*\$$/.test(regex.source) && !regex.source.includes(',}');
}

/** A schema type that is not listed counts as unbounded. */
function isBounded({ _def: definition, maxLength, shape, element, options }) {
  switch (definition.typeName) {
    case 'ZodString':
      return maxLength !== null || definition.checks.some(isBoundedPattern);
    case 'ZodArray':
      return definition.maxLength !== null && isBounded(element);
    case 'ZodObject':
      return definition.unknownKeys !== 'passthrough' && Object.values(shape).every(isBounded);
    case 'ZodDiscriminatedUnion':
      return options.every(isBounded);
    case 'ZodEffects':
    case 'ZodPipeline':
    case 'ZodOptional':
    case 'ZodNullable':
    case 'ZodDefault':
      return isBounded(definition.schema ?? definition.in ?? definition.innerType);
    default:
      return ['ZodNumber', 'ZodBoolean', 'ZodEnum', 'ZodLiteral'].includes(definition.typeName);
  }
}

// Every read and write starts with one of these, including the rate limit's counter.
const databaseSpies = ['doc', 'collection', 'collectionGroup'].map((method) =>
  jest.spyOn(firestore, method),
);

async function expectRefusal(name, request) {
  await expect(runCallable(functions[name], CALLER, request)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(new RegExp(`^${name}: invalid .{1,300}$`, 's')),
  });
  for (const spy of databaseSpies) expect(spy).not.toHaveBeenCalled();
}

test('the sample requests cover every exported callable', () => {
  expect(Object.keys(VALID_REQUESTS)).toEqual(callableNames.sort());
});

describe.each(callableNames)('%s', (name) => {
  const contract = domain[`${name}Contract`];
  const validRequest = VALID_REQUESTS[name];

  test('has a contract that accepts the sample request', () => {
    expect(contract.request.safeParse(validRequest).error).toBeUndefined();
  });

  test('bounds every string and array', () => {
    expect(isBounded(contract.request)).toBe(true);
  });

  test('has a rate limit of at most 10 calls a second', () => {
    const { maxCalls, windowSeconds } = contract.rateLimit;
    expect(maxCalls / windowSeconds).toBeLessThanOrEqual(10);
  });

  test('refuses a request that is not an object, without database access', async () => {
    const request = fc.oneof(fc.constant(null), fc.string(), fc.double(), fc.array(fc.jsonValue()));
    const property = fc.asyncProperty(request, (value) => expectRefusal(name, value));
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('refuses a field of the wrong type, without database access', async () => {
    const property = fc.asyncProperty(fc.jsonValue(), async (value) => {
      const requests = listVariants(validRequest, () => [[value]]);
      for (const request of requests) await expectRefusal(name, request);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10 });
  });

  test('refuses an oversized field, without database access', async () => {
    const property = fc.asyncProperty(fc.integer({ min: 2001, max: 5000 }), async (factor) => {
      const requests = listVariants(validRequest, (field) => enlargeField(field, factor));
      for (const request of requests) await expectRefusal(name, request);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3 });
  });
});
