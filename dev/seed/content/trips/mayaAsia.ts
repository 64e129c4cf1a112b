import type { SeedTrip } from '../types';

export const MAYA_ASIA_TRIPS: SeedTrip[] = [
  {
    id: 'maya-japan',
    coverFileName: 'kyoto-yasaka-pagoda.jpg',
    ownerId: 'maya',
    title: 'Autumn in Japan',
    start: { yearsAgo: 1, monthAndDay: '11-03' },
    visibility: 'public',
    story:
      'Twelve days heading west by train, following the maples as they turned. I planned the first night and the last, and let the station lunch boxes decide the rest.\n\nIf I went again I would give Kanazawa another two days.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Tokyo',
        countryCode: 'JP',
        story:
          'Landed at three, lost in Shinjuku station by five, eating skewers with strangers by seven.',
        photos: [
          {
            fileName: 'tokyo-shibuya-crossing.jpg',
            caption: 'Three thousand people, and nobody bumps',
          },
          { fileName: 'tokyo-shinjuku-neon.jpg' },
          { fileName: 'japan-lantern-alley.jpg', caption: 'Dinner was down here' },
          { fileName: 'ramen-bowl.jpg', caption: 'First bowl of many' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Tokyo',
        countryCode: 'JP',
        story: 'Jet lag has its uses: breakfast at the market before the city woke up.',
        photos: [
          { fileName: 'tokyo-skyline-fuji.jpg', caption: 'Fuji came out for ten minutes' },
          { fileName: 'cafe-pour-over.jpg' },
          { fileName: 'covered-food-market.jpg' },
        ],
      },
      {
        dayIndex: 4,
        cityName: 'Kanazawa',
        countryCode: 'JP',
        story:
          'Rain all day, which suits this town. The tea house lent me an umbrella and would not take it back.',
        photos: [
          { fileName: 'japan-restaurant-front-night.jpg', caption: 'Six seats and no menu' },
          { fileName: 'fruit-market-stall.jpg' },
          { fileName: 'museum-white-ramp.jpg' },
        ],
      },
      {
        dayIndex: 7,
        cityName: 'Kyoto',
        countryCode: 'JP',
        story: 'Had Higashiyama to myself until the first delivery bike.',
        photos: [
          { fileName: 'kyoto-yasaka-pagoda.jpg', caption: 'Worth the 5:30 alarm' },
          { fileName: 'kyoto-wooden-street.jpg' },
          { fileName: 'cafe-latte-art.jpg' },
        ],
      },
      {
        dayIndex: 9,
        cityName: 'Kyoto',
        countryCode: 'JP',
        photos: [
          { fileName: 'kyoto-fushimi-inari.jpg', caption: 'I stopped counting at four hundred' },
          { fileName: 'vegetable-bowl.jpg', caption: 'Temple lunch' },
        ],
      },
      {
        dayIndex: 11,
        cityName: 'Hiroshima',
        countryCode: 'JP',
        story:
          'A quiet morning in the Peace Park, then okonomiyaki at a counter where the cook drew me a map.',
        photos: [
          { fileName: 'museum-white-ramp.jpg' },
          { fileName: 'city-fireworks.jpg', caption: 'A last night by the water' },
          { fileName: 'cafe-espresso.jpg' },
        ],
      },
    ],
  },
  {
    id: 'maya-korea',
    ownerId: 'maya',
    title: 'Seoul in spring',
    start: { yearsAgo: 2, monthAndDay: '04-08' },
    visibility: 'public',
    story: 'Palaces in the morning, markets at night, and a different cafe every time it rained.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Seoul',
        countryCode: 'KR',
        photos: [
          {
            fileName: 'seoul-gyeongbokgung.jpg',
            caption: 'Just in time for the changing of the guard',
          },
          { fileName: 'seoul-painted-eaves.jpg', caption: 'Always look up' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Seoul',
        countryCode: 'KR',
        photos: [
          { fileName: 'cafe-interior.jpg' },
          { fileName: 'covered-food-market.jpg', caption: 'Mung bean pancakes at Gwangjang' },
        ],
      },
      {
        dayIndex: 4,
        cityName: 'Seoul',
        countryCode: 'KR',
        photos: [{ fileName: 'club-light-show.jpg' }, { fileName: 'vegetable-bowl.jpg' }],
      },
    ],
  },
  {
    id: 'maya-southeast-asia',
    ownerId: 'maya',
    title: 'Bangkok to Ha Long Bay',
    start: { yearsAgo: 3, monthAndDay: '01-12' },
    visibility: 'public',
    story:
      'Ten days on plastic stools. I came home with a coffee filter and no fear of crossing the road.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Bangkok',
        countryCode: 'TH',
        story: 'Thirty-three degrees, after minus twelve at home.',
        photos: [
          { fileName: 'bangkok-temple-roofs.jpg', caption: 'Wat Pho, late afternoon' },
          { fileName: 'bangkok-tuk-tuks-night.jpg' },
        ],
      },
      {
        dayIndex: 3,
        cityName: 'Chiang Mai',
        countryCode: 'TH',
        photos: [{ fileName: 'sky-lantern-festival.jpg' }, { fileName: 'bali-rice-terraces.jpg' }],
      },
      {
        dayIndex: 6,
        cityName: 'Hanoi',
        countryCode: 'VN',
        photos: [
          { fileName: 'hanoi-street-market.jpg', caption: 'Herbs for the whole street' },
          { fileName: 'ramen-bowl.jpg' },
          { fileName: 'cafe-three-coffees.jpg', caption: 'Egg coffee: believe the hype' },
        ],
      },
      {
        dayIndex: 9,
        cityName: 'Ha Long',
        countryCode: 'VN',
        photos: [{ fileName: 'ha-long-bay.jpg', caption: 'Woke up to this' }],
      },
    ],
  },
  {
    id: 'maya-tokyo',
    ownerId: 'maya',
    title: 'First time in Tokyo',
    start: { yearsAgo: 4, monthAndDay: '04-29' },
    visibility: 'public',
    story: 'The trip that started the habit.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Tokyo',
        countryCode: 'JP',
        photos: [
          { fileName: 'tokyo-skytree-carp-streamers.jpg', caption: 'Golden Week' },
          { fileName: 'tokyo-shibuya-crossing.jpg' },
        ],
      },
      {
        dayIndex: 3,
        cityName: 'Tokyo',
        countryCode: 'JP',
        photos: [{ fileName: 'tokyo-shinjuku-neon.jpg' }, { fileName: 'ramen-bowl.jpg' }],
      },
    ],
  },
  {
    id: 'maya-istanbul',
    ownerId: 'maya',
    title: 'Istanbul by ferry',
    start: { yearsAgo: 2, monthAndDay: '10-10' },
    visibility: 'public',
    story: 'I crossed between Europe and Asia eleven times and had tea on every crossing.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Istanbul',
        countryCode: 'TR',
        story: 'Deniz met me at the pier with a bag of simit.',
        photos: [
          { fileName: 'istanbul-waterfront-sunset.jpg', caption: 'From the Kadıköy boat' },
          { fileName: 'istanbul-galata-tower.jpg' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Istanbul',
        countryCode: 'TR',
        photos: [
          { fileName: 'mezze-table.jpg', caption: 'This was only the first round' },
          { fileName: 'cafe-espresso.jpg' },
        ],
      },
      {
        dayIndex: 4,
        cityName: 'Istanbul',
        countryCode: 'TR',
        photos: [{ fileName: 'fruit-market-stall.jpg' }],
      },
    ],
  },
];
