import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { InsightCover } from '@/components/insights/InsightCover';
import { Avatar } from '@/components/media/Avatar';
import { TripCover } from '@/components/trips/TripCover';
import { formatTripFacts } from '@/components/trips/tripText';
import { useUser } from '@/hooks/accounts/useUser';
import { useInsight } from '@/hooks/insights/useInsight';
import { useTrip } from '@/hooks/trips/useTrip';

import { ModerationCardLayout, type ModerationItem } from './ModerationCardLayout';

interface ModerationCardProps {
  item: ModerationItem;
}

function InsightModerationCard({ item }: ModerationCardProps): ReactElement {
  const navigation = useNavigation();
  const { data: insight, error } = useInsight(item.targetId);
  const content = insight && {
    thumbnail: <InsightCover insight={insight} className="h-full w-full" />,
    title: insight.title,
    detail: `${insight.placeName} · ${insight.city.name}`,
    text: insight.body,
    isRestricted: insight.status === 'hidden',
    onOpen: () => navigation.navigate('InsightDetail', { insightId: insight.id }),
  };
  return <ModerationCardLayout item={item} content={content} error={error} />;
}

function TripModerationCard({ item }: ModerationCardProps): ReactElement {
  const navigation = useNavigation();
  const { data: trip, error } = useTrip(item.targetId);
  const content = trip && {
    thumbnail: <TripCover trip={trip} variant="thumbnail" />,
    title: trip.title,
    detail: formatTripFacts(trip),
    text: trip.story,
    isRestricted: trip.moderationStatus === 'hidden',
    onOpen: () => navigation.navigate('TripDetail', { tripId: trip.id }),
  };
  return <ModerationCardLayout item={item} content={content} error={error} />;
}

function UserModerationCard({ item }: ModerationCardProps): ReactElement {
  const navigation = useNavigation();
  const { data, error } = useUser(item.targetId);
  const user = data?.status === 'deleted' ? null : data;
  const content = user && {
    thumbnail: <Avatar user={user} size={64} />,
    title: user.username,
    detail: formatQuantity(user.followerCount ?? 0, 'follower'),
    text: user.bio,
    isRestricted: user.status === 'suspended',
    onOpen: () => navigation.navigate('UserProfile', { userId: user.id }),
  };
  return <ModerationCardLayout item={item} content={content} error={error} />;
}

const CARD_BY_TARGET_TYPE = {
  insight: InsightModerationCard,
  trip: TripModerationCard,
  user: UserModerationCard,
};

/** Shows the live target, so that reports hold no copy of text that its author may erase. */
export function ModerationCard({ item }: ModerationCardProps): ReactElement {
  const TargetCard = CARD_BY_TARGET_TYPE[item.targetType];
  // Keyed, so that a recycled list row does not keep another target's open dialog.
  return <TargetCard key={item.id} item={item} />;
}
