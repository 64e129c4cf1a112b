import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getBlockPath, getFollowPath } from '@wayleaf/domain';

import { AppError } from '@/services/common/errors';
import * as savedItems from '@/services/plans/savedItems';
import * as follows from '@/services/social/follows';

import { createTestId, readDocument, removeDocument } from '../support/database';
import { seedInsight, seedTopInsights } from '../support/fixtures/insights';
import { seedPlan } from '../support/fixtures/plans';
import { removeModerationRecords, seedBlock, seedFollow } from '../support/fixtures/social';
import { seedTrip } from '../support/fixtures/trips';
import {
  openReportQueue,
  reportInsightAsNewUser,
  waitForRemoval,
} from '../support/flows/moderation';
import {
  fillField,
  LINK_ORIGIN,
  navigate,
  press,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { createTestUser } from '../support/users';

let author;
let reader;
let insight;

beforeEach(async () => {
  [author, reader] = await Promise.all([createTestUser(), createTestUser()]);
  [insight] = await seedTopInsights(author, [{}]);
});
afterEach(() =>
  Promise.all([removeDocument(`insights/${insight.id}`), removeModerationRecords(author.id)]),
);

test('a moderator hides an insight from the live queue and restores it later', async () => {
  await openReportQueue();
  await screen.findByRole('tab', { name: 'Open' });
  await reportInsightAsNewUser(insight);
  await press(`Hide: ${insight.title}`);
  await screen.findByText('Hidden from travelers');
  await waitForRemoval(insight.title);
  await press('Restricted', 'tab');
  await press(`Restore: ${insight.title}`);
  await waitForRemoval(insight.title);

  expect(await readDocument(`insights/${insight.id}`)).toMatchObject({ status: 'published' });
});

test('a traveler found by username and followed fills the Following tab', async () => {
  await seedTrip(author.id, { visibility: 'public', title: 'Trams and tiles' });
  await renderApp({ user: reader });
  await navigate('Tabs', { screen: 'Discover' });
  await press('Following', 'tab');
  await screen.findByText('Travel along with friends');
  await press('Find travelers');
  await fillField('Search by username', ` @${author.username.toUpperCase()}`);
  await press(`Follow ${author.username}`);
  await press('Back');

  expect(await screen.findByText('Trams and tiles')).toBeOnTheScreen();
  expect(screen.getByText(insight.title)).toBeOnTheScreen();
});

test("Follow on an insight's detail screen follows its author", async () => {
  await renderApp({ user: reader, link: `${LINK_ORIGIN}/insights/${insight.id}` });

  await press('Follow');

  await waitFor(async () =>
    expect(await readDocument(getFollowPath(reader.id, author.id))).not.toBeNull(),
  );
  expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
});

describe("after a timeout of an insight's first read", () => {
  const timeoutError = new AppError('timeout', 'The request timed out.');

  test('Follow is not offered for a followed author', async () => {
    await seedFollow(reader.id, author.id);
    const fetchIsFollowing = jest
      .spyOn(follows, 'fetchIsFollowing')
      .mockRejectedValueOnce(timeoutError);
    await renderApp({ user: reader, link: `${LINK_ORIGIN}/insights/${insight.id}` });
    await waitFor(() => expect(fetchIsFollowing).toHaveBeenCalled());

    const button = await screen.findByRole('button', { name: /^Follow(ing)?$/ });

    expect(button).toHaveAccessibleName('Following');
  });

  test('the saved state is read again', async () => {
    await seedPlan(reader.id, {}, [{ insightId: insight.id }]);
    const fetchSavedItems = jest
      .spyOn(savedItems, 'fetchSavedItems')
      .mockRejectedValueOnce(timeoutError);

    await renderApp({ user: reader, link: `${LINK_ORIGIN}/insights/${insight.id}` });

    await waitFor(() => expect(fetchSavedItems).toHaveBeenCalledTimes(2));
    expect(await screen.findByRole('button', { name: 'Saved to plan' })).toBeOnTheScreen();
  });
});

test('20 rapid toggles end in the state of the last one', async () => {
  await seedFollow(reader.id, author.id);
  const deleteFollow = jest.spyOn(follows, 'deleteFollow');
  await renderApp({ user: reader, link: `${LINK_ORIGIN}/users/${author.id}` });
  for (let index = 0; index < 20; index++) {
    const name = index % 2 === 0 ? 'Following' : 'Follow';
    fireEvent.press(await screen.findByRole('button', { name }, { interval: 5 }));
  }
  // The first toggle is always written, so only a later write can bring the follow back.
  await act(() => deleteFollow.mock.results[0].value);

  await waitFor(async () => {
    expect(await readDocument(getFollowPath(reader.id, author.id))).not.toBeNull();
    expect(screen.getByRole('link', { name: '1 follower' })).toBeOnTheScreen();
  });
});

test('a follow while offline is undone with a message', async () => {
  await renderApp({ user: reader, link: `${LINK_ORIGIN}/users/${author.id}` });
  await screen.findByRole('button', { name: 'Follow' });
  await setOnline(false);
  await press('Follow');

  expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  expect(screen.getAllByText(/You're offline/)).not.toHaveLength(0);
});

test("blocking hides the traveler's profile until they are unblocked", async () => {
  await renderApp({ user: reader, link: `${LINK_ORIGIN}/users/${author.id}` });
  await press(`Options for ${author.username}`);
  await press('Block');
  await press('Block traveler');
  await screen.findByText('You blocked this traveler');
  await press('Blocked travelers');
  await press(`Unblock ${author.username}`);

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  expect(await readDocument(getBlockPath(reader.id, author.id))).toBeNull();
});

test("the feed omits a blocked traveler's insights", async () => {
  await seedBlock(reader.id, author.id);
  const other = await seedInsight(reader, {
    title: createTestId(),
    rankScore: insight.rankScore - 1,
  });
  await renderApp({ user: reader });
  await navigate('Tabs', { screen: 'Discover' });
  await screen.findByText(other.title);
  await removeDocument(`insights/${other.id}`);

  await waitForRemoval(insight.title);
});

test("the follower list opens a follower's profile", async () => {
  await seedFollow(reader.id, author.id);
  await renderApp({ user: author });
  await navigate('FollowList', { userId: author.id, list: 'followers' });

  await press(`View ${reader.username}'s profile`);

  expect(await screen.findByText('No public trips yet')).toBeOnTheScreen();
});
