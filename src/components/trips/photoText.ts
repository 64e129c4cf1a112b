import { formatCalendarDate, getCountryName, getPhotoDate, type Photo } from '@wayleaf/domain';

export function getPhotoPlaceName({ city, countryCode }: Photo): string | null {
  return city?.name ?? (countryCode && getCountryName(countryCode));
}

/** Returns "Lisbon · May 1, 2026 · 09:30", without the parts that are unknown. */
export function formatPhotoFacts(photo: Photo): string {
  const date = getPhotoDate(photo);
  return [
    getPhotoPlaceName(photo),
    date && formatCalendarDate(date),
    photo.localDateTime?.slice(11, 16),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function getPhotoLabel(photo: Photo): string {
  return `Photo: ${photo.caption || formatPhotoFacts(photo)}`;
}
