import { getCountryFlag, getCountryName, type City, type Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { MediaImage } from '@/components/media/MediaImage';
import { Artwork, HeroHeader } from '@/components/ui';
import { useLocalTime } from '@/hooks/guides/useLocalTime';

const HERO_HEIGHT = 216;

interface GuideHeroProps {
  city: City;
  /** Best first; the first photo among them is the cover. */
  insights: Insight[];
}

export function GuideHero({ city, insights }: GuideHeroProps): ReactElement {
  const { id, name, countryCode, timeZone } = city;
  const localTime = useLocalTime(timeZone);
  const photo = insights.flatMap(({ media }) => media).find(({ type }) => type === 'photo');
  const details = [
    `${getCountryFlag(countryCode)} ${getCountryName(countryCode)}`,
    localTime && `${localTime} local time`,
    'Available offline',
  ];
  return (
    <HeroHeader
      height={HERO_HEIGHT}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      cover={
        <MediaImage
          mediaId={photo?.mediaId ?? null}
          variant="display"
          className="h-full w-full"
          hasPlaceholder
          fallback={<Artwork seed={id} countryCode={countryCode} className="h-full w-full" />}
        />
      }
    />
  );
}
