import { listStatsYears, selectStatsPeriod, type TravelStats } from '@wayleaf/domain';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CaptureSurface } from '@/components/stats/poster/CaptureSurface';
import {
  POSTER_SIZES,
  type PosterContent,
  type PosterTemplate,
} from '@/components/stats/poster/posterContent';
import { PosterPreview, PosterSkeleton } from '@/components/stats/poster/PosterPreview';
import { ShareOptions, type ShareSettings } from '@/components/stats/ShareOptions';
import { getStatFigure, STAT_METRICS } from '@/components/stats/statMetrics';
import {
  BottomBar,
  Button,
  QueryState,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SegmentedControl,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useDistanceUnit } from '@/hooks/accounts/useDistanceUnit';
import { useShareImage } from '@/hooks/stats/useShareImage';
import { useStats } from '@/hooks/stats/useStats';

const TEMPLATES = [
  { value: 'map', label: 'Map' },
  { value: 'numbers', label: 'Numbers' },
  { value: 'topCities', label: 'Top cities' },
] as const;

const DEFAULT_SETTINGS: ShareSettings = {
  format: 'square',
  year: null,
  metrics: ['countryCount', 'cityCount', 'tripCount'],
  includesPrivateTrips: false,
};

export function ShareStatsScreen(): ReactElement {
  const { id: userId, username } = useCurrentUser();
  const { distanceUnit } = useDistanceUnit();
  const [template, setTemplate] = useState<PosterTemplate>('map');
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const { format, year, metrics, includesPrivateTrips } = settings;
  const posterRef = useRef<View>(null);
  const sharing = useShareImage(posterRef);
  const privateQuery = useStats(userId);
  const publicQuery = useStats(userId, { isPublicOnly: true });
  const query = includesPrivateTrips ? privateQuery : publicQuery;

  function buildContent(allStats: TravelStats): PosterContent {
    const stats = selectStatsPeriod(allStats, year);
    const figures = STAT_METRICS.filter(({ metric }) => metrics.includes(metric)).map(
      ({ metric }) => getStatFigure(stats.totals, metric, distanceUnit),
    );
    return { template, format, username, year, stats, figures };
  }

  const content = query.data && buildContent(query.data);
  const countTrips = (stats: TravelStats): number =>
    selectStatsPeriod(stats, year).totals.tripCount;
  const privateTripCount =
    privateQuery.data && publicQuery.data
      ? countTrips(privateQuery.data) - countTrips(publicQuery.data)
      : 0;

  return (
    <View className="flex-1">
      {content && <CaptureSurface ref={posterRef} content={content} />}
      <Screen>
        <ScreenHeader title="Share stats" leading="close" />
        <ScreenScrollView>
          <SegmentedControl options={TEMPLATES} value={template} onChange={setTemplate} />
          <QueryState
            query={{ data: content, error: query.error, refetch: query.refetch }}
            skeleton={<PosterSkeleton format={format} />}
          >
            {(loadedContent) => <PosterPreview content={loadedContent} />}
          </QueryState>
          <ShareOptions
            settings={settings}
            onChange={setSettings}
            years={privateQuery.data ? listStatsYears(privateQuery.data) : []}
            privateTripCount={privateTripCount}
          />
        </ScreenScrollView>
        <BottomBar>
          <Button
            icon="share-outline"
            label="Share image"
            isDisabled={!content}
            isLoading={sharing.isPending}
            onPress={() => sharing.mutate(POSTER_SIZES[format])}
          />
        </BottomBar>
      </Screen>
    </View>
  );
}
