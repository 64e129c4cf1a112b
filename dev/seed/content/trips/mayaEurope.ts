import type { SeedTrip } from '../types';

export const MAYA_EUROPE_TRIPS: SeedTrip[] = [
  {
    id: 'maya-portugal',
    ownerId: 'maya',
    title: 'Lisbon and Porto',
    start: { yearsAgo: 1, monthAndDay: '05-01' },
    visibility: 'public',
    story:
      'Six days of hills, tiles and custard. Inês gave me a list of twenty places and I managed fourteen.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Lisbon',
        countryCode: 'PT',
        story: 'Dropped the bags and walked uphill until the river appeared.',
        photos: [
          { fileName: 'lisbon-tram.jpg', caption: 'The 28, nearly empty' },
          { fileName: 'lisbon-alfama-rooftops.jpg', caption: 'Alfama from above' },
          { fileName: 'meringue-tart.jpg' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Lisbon',
        countryCode: 'PT',
        photos: [
          { fileName: 'lisbon-tram-narrow-street.jpg', caption: 'Breathe in' },
          { fileName: 'covered-food-market.jpg' },
          { fileName: 'cafe-interior.jpg' },
        ],
      },
      {
        dayIndex: 4,
        cityName: 'Porto',
        countryCode: 'PT',
        story: 'Three hours north by train. Porto is Lisbon in a minor key.',
        photos: [
          { fileName: 'porto-ribeira.jpg', caption: 'Ribeira at lunchtime' },
          { fileName: 'cheese-board.jpg' },
        ],
      },
      {
        dayIndex: 5,
        cityName: 'Porto',
        countryCode: 'PT',
        photos: [
          {
            fileName: 'porto-dom-luis-bridge.jpg',
            caption: 'Walked the top deck, did not look down',
          },
        ],
      },
    ],
  },
  {
    id: 'maya-italy',
    ownerId: 'maya',
    title: 'Rome and the Amalfi Coast',
    start: { yearsAgo: 1, monthAndDay: '09-06' },
    visibility: 'public',
    story: 'Ruins first, then three days of doing nothing on a very steep hill.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Rome',
        countryCode: 'IT',
        photos: [
          { fileName: 'rome-colosseum-dusk.jpg', caption: 'The lights came on as we arrived' },
          { fileName: 'rome-colosseum-arches.jpg' },
          { fileName: 'cafe-espresso.jpg' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Rome',
        countryCode: 'IT',
        story: 'Giulia took me up her scaffolding to see a ceiling from a foot away.',
        photos: [
          { fileName: 'rome-tiber-bridges.jpg' },
          { fileName: 'bakery-loaves.jpg', caption: 'Breakfast, lunch and dinner' },
        ],
      },
      {
        dayIndex: 4,
        cityName: 'Naples',
        countryCode: 'IT',
        photos: [{ fileName: 'fruit-market-stall.jpg' }, { fileName: 'mezze-table.jpg' }],
      },
      {
        dayIndex: 6,
        cityName: 'Positano',
        countryCode: 'IT',
        photos: [
          { fileName: 'positano-dusk.jpg', caption: '412 steps to the hotel' },
          { fileName: 'turquoise-cove.jpg' },
        ],
      },
    ],
  },
  {
    id: 'maya-spain',
    ownerId: 'maya',
    title: 'Barcelona to Andalusia',
    start: { yearsAgo: 2, monthAndDay: '06-14' },
    visibility: 'public',
    story: 'Fast trains and slow dinners. By Seville I had learned to sleep through the afternoon.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Barcelona',
        countryCode: 'ES',
        photos: [
          { fileName: 'barcelona-sagrada-familia.jpg' },
          { fileName: 'barcelona-stained-glass.jpg', caption: 'No filter, just five o’clock' },
          { fileName: 'barcelona-rooftop-mosaic.jpg' },
        ],
      },
      {
        dayIndex: 3,
        cityName: 'Granada',
        countryCode: 'ES',
        photos: [
          { fileName: 'granada-alhambra.jpg', caption: 'From San Nicolás' },
          { fileName: 'cheese-board.jpg' },
        ],
      },
      {
        dayIndex: 6,
        cityName: 'Seville',
        countryCode: 'ES',
        photos: [{ fileName: 'seville-plaza-de-espana.jpg' }, { fileName: 'open-air-concert.jpg' }],
      },
    ],
  },
  {
    id: 'maya-iceland',
    coverFileName: 'iceland-waterfall.jpg',
    ownerId: 'maya',
    title: 'Iceland’s south coast',
    start: { yearsAgo: 3, monthAndDay: '08-09' },
    visibility: 'public',
    story: 'A small rental car, four seasons a day, and never quite dry.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Reykjavik',
        countryCode: 'IS',
        photos: [
          { fileName: 'norway-fishing-village.jpg' },
          { fileName: 'bakery-loaves.jpg', caption: 'Still warm' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Selfoss',
        countryCode: 'IS',
        photos: [
          {
            fileName: 'iceland-waterfall.jpg',
            caption: 'You can walk behind it. You will get soaked.',
          },
          { fileName: 'isle-of-skye.jpg' },
          { fileName: 'turquoise-mountain-lake.jpg' },
        ],
      },
      {
        dayIndex: 4,
        cityName: 'Reykjavik',
        countryCode: 'IS',
        photos: [{ fileName: 'cafe-pour-over.jpg' }],
      },
    ],
  },
  {
    id: 'maya-france',
    ownerId: 'maya',
    title: 'Paris and Provence with Mum',
    start: { yearsAgo: 3, monthAndDay: '06-27' },
    visibility: 'private',
    story: 'Her sixtieth. She had wanted to see the lavender since before I was born.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Paris',
        countryCode: 'FR',
        photos: [
          { fileName: 'paris-eiffel-tower.jpg' },
          { fileName: 'paris-pont-alexandre.jpg', caption: 'Birthday picnic' },
          { fileName: 'strawberry-eclairs.jpg' },
        ],
      },
      {
        dayIndex: 3,
        cityName: 'Avignon',
        countryCode: 'FR',
        photos: [
          { fileName: 'provence-lavender.jpg', caption: 'She cried, then I did' },
          { fileName: 'cheese-board.jpg' },
        ],
      },
    ],
  },
  {
    id: 'maya-liguria',
    coverFileName: 'riomaggiore-cliff-houses.jpg',
    ownerId: 'maya',
    title: 'Cinque Terre on foot',
    start: { yearsAgo: 4, monthAndDay: '09-18' },
    visibility: 'public',
    story: 'Five villages, one path, and focaccia at every stop.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Genoa',
        countryCode: 'IT',
        photos: [{ fileName: 'bakery-loaves.jpg' }, { fileName: 'cafe-espresso.jpg' }],
      },
      {
        dayIndex: 2,
        cityName: 'Riomaggiore',
        countryCode: 'IT',
        photos: [
          {
            fileName: 'riomaggiore-cliff-houses.jpg',
            caption: 'The last village, just before dark',
          },
          { fileName: 'turquoise-cove.jpg' },
        ],
      },
    ],
  },
];
