import { waitForData } from './waitForData';

const isReply = (text) => text === 'reply';

test('resolves with the first expected data', async () => {
  const subscribe = (onData) => {
    ['question', 'reply'].forEach((text) => onData(text));
    return jest.fn();
  };
  expect(await waitForData(subscribe, isReply)).toBe('reply');
});

test("rejects with the listener's error", async () => {
  const subscribe = (_onData, onError) => {
    onError(new Error('The listener failed.'));
    return jest.fn();
  };
  await expect(waitForData(subscribe, isReply)).rejects.toThrow('The listener failed.');
});

test('stops the listener after a timeout', async () => {
  const unsubscribe = jest.fn();
  await expect(waitForData(() => unsubscribe, isReply, 1)).rejects.toMatchObject({
    code: 'timeout',
  });
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
