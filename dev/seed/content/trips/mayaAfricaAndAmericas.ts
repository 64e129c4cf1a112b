import type { SeedTrip } from '../types';

export const MAYA_AFRICA_AND_AMERICAS_TRIPS: SeedTrip[] = [
  {
    id: 'maya-morocco',
    ownerId: 'maya',
    title: 'Marrakesh and the blue city',
    start: { yearsAgo: 1, monthAndDay: '02-15' },
    visibility: 'public',
    story:
      'Red walls, then blue ones. I got lost every day and was walked home by a different child each time.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Marrakesh',
        countryCode: 'MA',
        story: 'Amina says the medina makes sense after a week. I had three days.',
        photos: [
          { fileName: 'marrakech-koutoubia-sunset.jpg', caption: 'First evening' },
          { fileName: 'marrakech-jemaa-el-fnaa.jpg' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Marrakesh',
        countryCode: 'MA',
        photos: [
          { fileName: 'mezze-table.jpg' },
          { fileName: 'boston-gardner-museum-courtyard.jpg' },
        ],
      },
      {
        dayIndex: 5,
        cityName: 'Chefchaouen',
        countryCode: 'MA',
        photos: [
          { fileName: 'chefchaouen-blue-steps.jpg', caption: 'Repainted every spring' },
          { fileName: 'fruit-market-stall.jpg' },
        ],
      },
    ],
  },
  {
    id: 'maya-mexico',
    ownerId: 'maya',
    title: 'Mexico City',
    start: { yearsAgo: 2, monthAndDay: '02-02' },
    visibility: 'public',
    story: 'Came for a long weekend and changed my flight twice.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Mexico City',
        countryCode: 'MX',
        photos: [
          { fileName: 'mexico-city-torre-latinoamericana.jpg', caption: 'It goes on forever' },
          { fileName: 'covered-food-market.jpg' },
        ],
      },
      {
        dayIndex: 3,
        cityName: 'Mexico City',
        countryCode: 'MX',
        photos: [
          { fileName: 'gallery-spiral-staircase.jpg' },
          { fileName: 'cafe-sign.jpg' },
          { fileName: 'concert-crowd.jpg' },
        ],
      },
    ],
  },
  {
    id: 'maya-cape-town',
    ownerId: 'maya',
    title: 'Cape Town summer',
    start: { yearsAgo: 3, monthAndDay: '12-04' },
    visibility: 'public',
    story:
      'The mountain decides what you do each day. When the cloud lifts, you drop everything and go.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Cape Town',
        countryCode: 'ZA',
        photos: [
          { fileName: 'cape-town-table-mountain.jpg', caption: 'Coming in to land' },
          { fileName: 'egg-toast.jpg' },
        ],
      },
      {
        dayIndex: 3,
        cityName: 'Cape Town',
        countryCode: 'ZA',
        photos: [
          { fileName: 'turquoise-cove.jpg', caption: 'Colder than it looks' },
          { fileName: 'cheese-board.jpg' },
        ],
      },
    ],
  },
  {
    id: 'maya-new-york',
    ownerId: 'maya',
    title: 'New York weekend',
    start: { yearsAgo: 4, monthAndDay: '10-20' },
    visibility: 'public',
    story: 'The overnight bus, two nights on a sofa, and sixty thousand steps.',
    days: [
      {
        dayIndex: 0,
        cityName: 'New York City',
        countryCode: 'US',
        photos: [
          { fileName: 'new-york-skyline-dusk.jpg', caption: 'From Brooklyn' },
          { fileName: 'new-york-empire-state-night.jpg' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'New York City',
        countryCode: 'US',
        photos: [{ fileName: 'new-york-statue-of-liberty.jpg' }, { fileName: 'egg-toast.jpg' }],
      },
    ],
  },
  {
    id: 'maya-boston',
    ownerId: 'maya',
    title: 'Boston, after the conference',
    start: { yearsAgo: 4, monthAndDay: '03-10' },
    visibility: 'private',
    story: '',
    days: [
      {
        dayIndex: 0,
        cityName: 'Boston',
        countryCode: 'US',
        photos: [
          {
            fileName: 'boston-gardner-museum-courtyard.jpg',
            caption: 'Skipped the last session for this',
          },
          { fileName: 'cafe-three-coffees.jpg' },
        ],
      },
      {
        dayIndex: 1,
        cityName: 'Boston',
        countryCode: 'US',
        photos: [{ fileName: 'stockholm-library.jpg' }],
      },
    ],
  },
];
