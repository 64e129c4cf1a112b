import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { InsightCardMedia } from '@/components/insights/InsightCardMedia';

import { readDocument, writeDocument } from '../support/database';
import { removeInsights, seedTopInsights } from '../support/fixtures/insights';
import { LINK_ORIGIN, navigate, press, renderApp, setOnline } from '../support/renderApp';
import { createTestUser } from '../support/users';
import { videoPlayers } from '../support/video';

// The real component, wrapped to count the renders of each card.
jest.mock('@/components/insights/InsightCardMedia', () => ({
  InsightCardMedia: jest.fn(
    jest.requireActual('@/components/insights/InsightCardMedia').InsightCardMedia,
  ),
}));

// Other test files post to the same feed at the same time, so their insights are dropped.
jest.mock('@/services/insights/feed', () => ({
  async fetchFeedPage(...parameters) {
    const page = await jest.requireActual('@/services/insights/feed').fetchFeedPage(...parameters);
    return { items: page.items.filter(mockIsSeededHere), nextCursor: null };
  },
}));

/** The height that the test setup reports for every list row. */
const ROW_HEIGHT = 100;

let author;
let reader;
let seededInsights = [];
const mockIsSeededHere = ({ authorId }) => authorId === author.id;

beforeAll(async () => {
  [author, reader] = await Promise.all([createTestUser(), createTestUser()]);
});
afterEach(async () => {
  await removeInsights(seededInsights);
  seededInsights = [];
});

async function seedFeed(...fieldsList) {
  seededInsights = await seedTopInsights(author, fieldsList);
  return seededInsights;
}

async function openFeed(options = {}) {
  const app = await renderApp({ user: reader, ...options });
  await navigate('Tabs', { screen: 'Discover' });
  await screen.findByText(seededInsights[0].title);
  return app;
}

function createVideo(digit) {
  return { mediaId: `public/${author.id}/${digit.repeat(32)}`, type: 'video', durationSeconds: 12 };
}

function scrollFeed(y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 390, height: 20 * ROW_HEIGHT },
    layoutMeasurement: { width: 390, height: 844 },
  };
  return act(async () => fireEvent.scroll(screen.getByTestId('for-you-feed'), { nativeEvent }));
}

function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('for-you-feed').props;
  return act(async () => refreshControl.props.onRefresh());
}

/** Waits until the mounted players are exactly these videos, muted and playing. */
function expectPlayers(videos) {
  const expected = videos.map(({ mediaId }) => ({
    source: { uri: expect.stringContaining(mediaId) },
    muted: true,
    playing: true,
  }));
  return waitFor(() => expect([...videoPlayers]).toMatchObject(expected));
}

const countRenders = ({ id }) =>
  jest.mocked(InsightCardMedia).mock.calls.filter(([{ insight }]) => insight.id === id).length;

describe('with two videos at the top', () => {
  let videos;
  let insights;
  beforeEach(async () => {
    videos = [createVideo('1'), createVideo('2')];
    insights = await seedFeed({ media: [videos[0]] }, { media: [videos[1]] }, {}, {});
    await openFeed();
    await expectPlayers([videos[0]]);
  });

  test('plays the next video once less than 60% of the first is visible', async () => {
    await scrollFeed(0.45 * ROW_HEIGHT);
    await expectPlayers([videos[1]]);
  });

  test('releases the player while another screen or app has focus', async () => {
    await act(async () => focusManager.setFocused(false));
    await expectPlayers([]);
    await act(async () => focusManager.setFocused(true));
    await expectPlayers([videos[0]]);
    await navigate('Search');
    await expectPlayers([]);
  });

  test('does not re-render the other cards on a scroll', async () => {
    const [, , untouched] = insights;
    const renderCount = countRenders(untouched);
    await scrollFeed(0.45 * ROW_HEIGHT);
    await expectPlayers([videos[1]]);
    expect(countRenders(untouched)).toBe(renderCount);
  });

  test('does not re-render the other cards when a refresh changes one', async () => {
    const [, , untouched, saved] = insights;
    const renderCount = countRenders(untouched);
    await writeDocument(`insights/${saved.id}`, { saveCount: 7654 });
    await pullToRefresh();
    await screen.findByText('7,654 saves');
    expect(countRenders(untouched)).toBe(renderCount);
  });
});

test('saving one card to a plan does not re-render the other cards', async () => {
  const [saved, untouched] = await seedFeed({ placeName: 'Ramiro' }, { placeName: 'Pinóquio' });
  await openFeed();
  const renderCount = countRenders(untouched);
  await press('Save to plan: Ramiro');
  await press('Save');
  await screen.findByRole('button', { name: `Saved to plan: ${saved.placeName}` });
  expect(countRenders(untouched)).toBe(renderCount);
});

test("explains a card's three ranking factors", async () => {
  const createdAt = Date.now() - 49 * 60 * 60 * 1000;
  const [insight] = await seedFeed({ category: 'food', saveCount: 3, createdAt });
  await openFeed();
  await press(`Options for ${insight.title}`);
  await press('Why am I seeing this?');
  expect(await screen.findByText('Posted 2 days ago')).toBeOnTheScreen();
  expect(screen.getByText('Saved by 3 travelers')).toBeOnTheScreen();
  expect(screen.getByText('Matches your interests')).toBeOnTheScreen();
});

test('opens a stored card after a restart without a connection', async () => {
  const [insight] = await seedFeed({ visitedMonth: '2026-05' });
  const { backend } = await openFeed();
  await setOnline(false);
  screen.unmount();
  await openFeed({ backend });
  expect(await screen.findByText(/Showing saved posts/)).toBeOnTheScreen();
  await userEvent.press(screen.getByText(insight.title));
  expect(await screen.findByText('Was here in May 2026')).toBeOnTheScreen();
});

test('shares a link to the insight', async () => {
  const [insight] = await seedFeed({});
  const { device } = await openFeed();
  await press(`Options for ${insight.title}`);
  await press('Share link');
  expect(device.sharing.shareLink).toHaveBeenCalledWith({
    url: `${LINK_ORIGIN}/insights/${insight.id}`,
    message: insight.title,
  });
});

test('tells a reader who opens the link to a hidden insight that it is unavailable', async () => {
  const [insight] = await seedFeed({ status: 'hidden' });
  await renderApp({ user: reader, link: `${LINK_ORIGIN}/insights/${insight.id}` });
  expect(await screen.findByText("This insight isn't available")).toBeOnTheScreen();
});

test('lets an author delete a hidden insight from its notice screen', async () => {
  const [insight] = await seedFeed({ status: 'hidden' });
  await renderApp({ user: author, link: `${LINK_ORIGIN}/insights/${insight.id}` });
  await screen.findByText(/This insight is hidden/);
  await press(`Options for ${insight.title}`);
  await press('Delete insight');
  await press('Delete');
  await screen.findByText('Insight deleted');
  expect((await readDocument(`insights/${insight.id}`)).status).toBe('deleted');
});
