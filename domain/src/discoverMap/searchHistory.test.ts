import { addSearchHistoryEntry } from './searchHistory';

function listHistoryAfter(cityIds) {
  const history = [...cityIds].reduce(
    (entries, id, index) => addSearchHistoryEntry(entries, { id, name: id }, index),
    [],
  );
  return history.map(({ cityId }) => cityId).join('');
}

test('keeps the last 10 searches, newest first', () => {
  expect(listHistoryAfter('abcdefghijkl')).toBe('lkjihgfedc');
});

test('moves a repeated search to the front', () => {
  expect(listHistoryAfter('abca')).toBe('acb');
});
