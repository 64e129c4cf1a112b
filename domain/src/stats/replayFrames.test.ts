import { buildReplayFrames } from './replayFrames';

const buildRoute = (...ids) => ids.map((id) => ({ id }));
const buildPhotos = (...cityIds) => cityIds.map((cityId, index) => ({ id: `p${index}`, cityId }));
const summarizeFrames = (frames) => frames.map(({ id, stopIndex }) => `${id}@${stopIndex}`);

test('a trip without photos has one frame for each stop', () => {
  const frames = buildReplayFrames(buildRoute('lisbon', 'porto'), []);
  expect(summarizeFrames(frames)).toEqual(['stop-0@0', 'stop-1@1']);
});

test('a photo from a return visit belongs to the later stop', () => {
  const route = buildRoute('lisbon', 'porto', 'lisbon');
  const frames = buildReplayFrames(route, buildPhotos('lisbon', 'porto', 'lisbon'));
  expect(summarizeFrames(frames)).toEqual(['p0@0', 'p1@1', 'p2@2']);
});

test('stops without photos keep their position in the route', () => {
  const frames = buildReplayFrames(buildRoute('lisbon', 'porto', 'rome'), buildPhotos('porto'));
  expect(summarizeFrames(frames)).toEqual(['stop-0@0', 'p0@1', 'stop-2@2']);
});

test('a photo without a city stays at the current stop', () => {
  const route = buildRoute('lisbon', 'porto');
  const frames = buildReplayFrames(route, buildPhotos('lisbon', 'porto', null));
  expect(summarizeFrames(frames)).toEqual(['p0@0', 'p1@1', 'p2@1']);
});

test('a photo out of route order returns to its stop without repeating others', () => {
  const frames = buildReplayFrames(buildRoute('lisbon', 'porto'), buildPhotos('porto', 'lisbon'));
  expect(summarizeFrames(frames)).toEqual(['stop-0@0', 'p0@1', 'p1@0']);
});

test('the frames end at the last loaded photo while more pages exist', () => {
  const route = buildRoute('lisbon', 'porto');
  const frames = buildReplayFrames(route, buildPhotos('lisbon'), { hasMorePhotos: true });
  expect(summarizeFrames(frames)).toEqual(['p0@0']);
});
