import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { setMediaFault } from '../../dev/fakes/mediaFaults';
import { findDocuments, readDocument, removeDocument } from '../support/database';
import { LISBON } from '../support/fixtures/cities';
import { seedInsight } from '../support/fixtures/insights';
import { seedTrip } from '../support/fixtures/trips';
import { BODY, fillText, PREFILL, TITLE } from '../support/flows/compose';
import { fillField, navigate, press, renderApp, setOnline } from '../support/renderApp';
import { createTestUser } from '../support/users';

let user;
const listInsights = () => findDocuments('insights', { authorId: user.id });

beforeEach(async () => {
  user = await createTestUser();
});
afterEach(async () => {
  await Promise.all((await listInsights()).map(({ id }) => removeDocument(`insights/${id}`)));
});

async function openComposer(params) {
  const app = await renderApp({ user });
  await navigate('ComposeInsight', params);
  return app;
}

async function addPhoto({ media }) {
  media.setPickedFiles([await media.createPhoto()]);
  await press('Add photos or videos');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

/** Waits for the detail screen of the posted insight. */
async function waitForPostedInsight() {
  await screen.findByLabelText(/^Open in Maps/);
  const insights = await listInsights();
  expect(insights).toHaveLength(1);
  return insights[0];
}

async function postInsight() {
  await press('Post');
  return waitForPostedInsight();
}

test('a double tap posts once', async () => {
  await openComposer(PREFILL);
  await fillText();
  const postButton = screen.getByRole('button', { name: 'Post' });
  fireEvent.press(postButton);
  fireEvent.press(postButton);
  expect(await waitForPostedInsight()).toMatchObject({ title: TITLE, body: BODY });
});

test('posts a place picked on the map, in the city at the pin', async () => {
  const { device } = await openComposer();
  await press('Choose a place');
  await press(/Pick on the map/);
  await screen.findByLabelText('Map for choosing a location');
  await device.map.pressCoordinate({ lat: 41.8986, lng: 12.4769 });
  await press('Use this location');
  await fillField('Place name', 'Pantheon steps');
  await screen.findByText('Rome, Italy');
  await press('Use this place');
  await press('Art', 'radio');
  await fillText();
  expect(await postInsight()).toMatchObject({
    placeName: 'Pantheon steps',
    lat: 41.8986,
    lng: 12.4769,
    cityId: '3169070',
  });
});

describe('with a name typed for a pinned place', () => {
  beforeEach(async () => {
    const { device } = await openComposer({ city: LISBON });
    device.location.setPermission('granted');
    await press('Choose a place');
    await press(/Use current location/);
    await fillField('Place name', 'Pantheon steps');
  });

  test('closing the sheet asks before it drops the name', async () => {
    await userEvent.press(within(screen.getByLabelText('Name this place')).getByLabelText('Close'));
    await press('Keep editing');
    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Pantheon steps');
  });

  test('cancelling "Move the pin" keeps the name', async () => {
    await press('Move the pin');
    await screen.findByLabelText('Map for choosing a location');
    await userEvent.press(screen.getAllByLabelText('Close').at(-1));
    expect(await screen.findByLabelText('Place name')).toHaveDisplayValue('Pantheon steps');
  });
});

test('search finds a place that was already posted in the city', async () => {
  await seedInsight(user, { placeName: `Pastéis ${user.id}`, rankScore: 1e6 });
  await openComposer({ city: LISBON });
  await press('Choose a place');
  await fillField('Search places', `pasteis ${user.id}`);
  await press(`Pastéis ${user.id}, Cafes`);
  expect(await screen.findByLabelText(/^Change place: Pastéis/)).toBeOnTheScreen();
});

test('a draft written offline is posted with its photo after a restart', async () => {
  const { backend, device } = await openComposer(PREFILL);
  await setOnline(false);
  await addPhoto(device);
  await fillText();
  screen.unmount();

  await setOnline(true);
  await renderApp({ backend, device });
  await navigate('ComposeInsight');

  expect(await postInsight()).toMatchObject({
    placeName: 'Ramiro',
    body: BODY,
    media: [{ type: 'photo' }],
  });
});

test('Retry uploads a photo that failed', async () => {
  await setMediaFault({ uid: user.id, isRefusing: true });
  const { device } = await openComposer(PREFILL);
  await addPhoto(device);
  await screen.findByRole('button', { name: 'Retry photo 1' });
  await setMediaFault({ uid: user.id });
  await press('Retry photo 1');
  await waitFor(() => expect(screen.queryByLabelText(/^(Retry|Uploading) photo 1/)).toBeNull());
  expect(screen.queryByText('Waiting')).toBeNull();
});

test('removing the photo that failed clears the upload error', async () => {
  await setMediaFault({ uid: user.id, isRefusing: true });
  const { device } = await openComposer(PREFILL);
  await addPhoto(device);
  await fillText();
  await press('Post');
  await screen.findByText(/didn't upload/);
  await press('Remove photo 1');
  expect(screen.queryByText(/didn't upload/)).toBeNull();
});

test("posting uploads a draft's photo again after the server has deleted it", async () => {
  const { device, mediaStore } = await openComposer(PREFILL);
  const upload = jest.spyOn(mediaStore, 'upload');
  await addPhoto(device);
  await fillText();
  await upload.mock.results[0].value;
  const [{ mediaId }] = upload.mock.calls[0];
  await mediaStore.remove(mediaId);
  expect((await postInsight()).mediaIds).toEqual([mediaId]);
});

test('a trip photo is posted as a public copy', async () => {
  const { device, mediaStore } = await renderApp({ user });
  const mediaId = mediaStore.createId('private');
  await mediaStore.upload({ ...(await device.media.createPhoto()), mediaId });
  await navigate('ComposeInsight', { ...PREFILL, photoMediaIds: [mediaId] });
  await fillText();
  expect((await postInsight()).mediaIds).toEqual([expect.stringMatching(/^public\//)]);
});

test('an author with a public trip to the city can opt in to "Was here"', async () => {
  await seedTrip(user.id, { visibility: 'public', startDate: '2026-05-01', endDate: '2026-05-03' });
  await openComposer(PREFILL);
  await fillText();
  await press('Show when I was here', 'switch');
  expect((await postInsight()).visitedMonth).toBe('2026-05');
});

test('an edit changes the title and keeps the other fields', async () => {
  const { id, body } = await seedInsight(user);
  await openComposer({ insightId: id });
  await fillField('Title', TITLE);
  await press('Save changes');
  await screen.findByText('Changes saved');
  expect(await readDocument(`insights/${id}`)).toMatchObject({ title: TITLE, body, rating: 4 });
});

test('prefilled fields do not replace a saved draft without asking', async () => {
  await openComposer();
  await fillField('Title', TITLE);
  await press('Close');
  await press('Save draft');
  await navigate('ComposeInsight', PREFILL);
  await press('Continue draft');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(TITLE);
});

test('discarding a draft deletes its files', async () => {
  const { device } = await openComposer();
  await addPhoto(device);
  await press('Close');
  await press('Discard draft');
  await waitFor(async () =>
    expect(await device.media.listDirectory(`${user.id}/drafts`)).toEqual([]),
  );
});
