import type { SeedTrip } from './types';

export const UNASSIGNED_PHOTOS: Pick<SeedTrip, 'id' | 'ownerId' | 'start' | 'days'> = {
  id: 'maya-unassigned',
  ownerId: 'maya',
  start: { yearsAgo: 1, monthAndDay: '07-01' },
  days: [
    {
      dayIndex: 0,
      cityName: 'Toronto',
      countryCode: 'CA',
      photos: [
        { fileName: 'egg-toast.jpg' },
        { fileName: 'city-fireworks.jpg', caption: 'Canada Day' },
      ],
    },
    {
      dayIndex: 24,
      cityName: 'Montreal',
      countryCode: 'CA',
      photos: [{ fileName: 'cafe-sign.jpg' }, { fileName: 'open-air-concert.jpg' }],
    },
  ],
};
