import { useNavigation } from '@react-navigation/native';
import {
  formatQuantity,
  getCountryFlag,
  getCountryName,
  getWorldSharePercent,
  listCountryCodes,
  type TravelStats,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WorldOverview } from '@/components/geo/WorldOverview';
import { ExpandMark } from '@/components/trips/ExpandMark';
import {
  Banner,
  Card,
  QueryState,
  Skeleton,
  Spinner,
  StatTile,
  Text,
  Touchable,
} from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useCommonCountryCodes } from '@/hooks/stats/useCommonCountryCodes';
import { useIsUpdatingStats } from '@/hooks/stats/useIsUpdatingStats';
import { useStats } from '@/hooks/stats/useStats';

const TILES = [
  { list: 'countries', singular: 'Country', plural: 'Countries', total: 'countryCount' },
  { list: 'cities', singular: 'City', plural: 'Cities', total: 'cityCount' },
  { list: 'trips', singular: 'Trip', plural: 'Trips', total: 'tripCount' },
  { list: 'photos', singular: 'Photo', plural: 'Photos', total: 'photoCount' },
] as const;

const NO_BREAK_SPACE = '\u00a0';

interface SectionProps {
  userId: string;
  stats: TravelStats;
}

function CommonCountries({ userId, stats }: SectionProps): ReactElement | null {
  const commonCodes = useCommonCountryCodes(userId, stats);
  if (commonCodes.length === 0) return null;
  return (
    <Card variant="tinted">
      <Text variant="label" tone="onPrimaryTint">
        {`${formatQuantity(commonCodes.length, 'country', 'countries')} in common`}
      </Text>
      <Text variant="secondary" tone="body" numberOfLines={3}>
        {commonCodes
          .map((code) =>
            `${getCountryFlag(code)} ${getCountryName(code)}`.replaceAll(' ', NO_BREAK_SPACE),
          )
          .join('   ')}
      </Text>
    </Card>
  );
}

/** Drawn over the overview card, so that the profile's layout doesn't shift. */
function UpdatingBadge({ userId }: { userId: string }): ReactElement | null {
  if (!useIsUpdatingStats(userId)) return null;
  return (
    <View className="pointer-events-none absolute left-2.5 top-2.5 flex-row items-center gap-2 rounded-full bg-surface py-1 pl-1.5 pr-2.5">
      <Spinner label="Updating" />
      <Text isCompact variant="badge" aria-live="polite">
        Updating your stats…
      </Text>
    </View>
  );
}

function OverviewCard({ userId, stats }: SectionProps): ReactElement {
  const navigation = useNavigation();
  const countryCodes = listCountryCodes(stats);
  const sharePercent = getWorldSharePercent(countryCodes);
  const shareText = `${sharePercent}% of the world`;
  return (
    <Touchable
      aria-label={`Open the travel map, ${shareText}`}
      className="overflow-hidden rounded-2xl bg-map-overview py-1.5"
      onPress={() => navigation.navigate('TravelMap', { userId })}
    >
      <WorldOverview countryCodes={countryCodes} cities={stats.cities} />
      {sharePercent > 0 && (
        <View className="absolute bottom-2.5 left-2.5 rounded-full bg-surface px-2.5 py-1">
          <Text isCompact variant="badge">
            {shareText}
          </Text>
        </View>
      )}
      <ExpandMark />
    </Touchable>
  );
}

/** A profile's world overview, stats tiles and countries in common. */
export function ProfileStats({ userId }: { userId: string }): ReactElement {
  const navigation = useNavigation();
  const { uid } = useAccount();
  const query = useStats(userId);
  // The trip list below has the full error state, which would otherwise appear twice.
  if (query.error && !query.data) {
    return (
      <Banner
        accent="neutral"
        icon="earth-outline"
        message="The map and stats didn't load."
        action={{ label: 'Reload', onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <QueryState
      query={query}
      hasBanner={false}
      skeleton={
        <View className="gap-3">
          <Skeleton shape="card" className="aspect-[2.05]" />
          <Skeleton shape="card" className="h-[60px]" />
        </View>
      }
    >
      {(stats) => (
        <View className="gap-3">
          <OverviewCard userId={userId} stats={stats} />
          <UpdatingBadge userId={userId} />
          <View className="flex-row gap-2">
            {TILES.map(({ list, singular, plural, total }) => (
              <StatTile
                key={list}
                value={stats.totals[total]}
                label={stats.totals[total] === 1 ? singular : plural}
                onPress={() => navigation.navigate('StatsDetail', { userId, list })}
              />
            ))}
          </View>
          {userId !== uid && <CommonCountries userId={userId} stats={stats} />}
        </View>
      )}
    </QueryState>
  );
}
