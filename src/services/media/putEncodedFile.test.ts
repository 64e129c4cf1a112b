import { putEncodedFile } from './putEncodedFile';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startUnansweredPut() {
  const putFile = jest.fn(
    (url, file, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const result = putEncodedFile({ putFile }, { onProgress() {} }).catch((error) => error);
  return { result, ...putFile.mock.calls[0][2] };
}

test('fails after 20 seconds without progress', async () => {
  const { result } = startUnansweredPut();
  jest.advanceTimersByTime(20_000);
  expect(await result).toMatchObject({ code: 'media/interrupted' });
});

test('continues past 20 seconds while it makes progress', () => {
  const { onProgress, signal } = startUnansweredPut();
  jest.advanceTimersByTime(15_000);
  onProgress(1);
  jest.advanceTimersByTime(15_000);
  expect(signal.aborted).toBe(false);
});
