import type { SeedTrip } from '../types';

export const COMMUNITY_TRIPS: SeedTrip[] = [
  {
    id: 'ines-rome',
    ownerId: 'ines',
    title: 'A Roman holiday',
    start: { yearsAgo: 1, monthAndDay: '10-09' },
    visibility: 'public',
    story: 'Research, strictly. Their coffee is good. Our pastry is better.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Rome',
        countryCode: 'IT',
        photos: [
          { fileName: 'rome-tiber-bridges.jpg' },
          { fileName: 'bakery-loaves.jpg', caption: 'Pizza bianca, still hot' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Rome',
        countryCode: 'IT',
        photos: [{ fileName: 'rome-colosseum-arches.jpg' }, { fileName: 'cafe-espresso.jpg' }],
      },
    ],
  },
  {
    id: 'kenji-lisbon',
    ownerId: 'kenji',
    title: 'Eating Lisbon',
    start: { yearsAgo: 1, monthAndDay: '06-10' },
    visibility: 'public',
    story: 'I came to see where tempura started and stayed for the sardines.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Lisbon',
        countryCode: 'PT',
        photos: [{ fileName: 'lisbon-tram-narrow-street.jpg' }, { fileName: 'mezze-table.jpg' }],
      },
      {
        dayIndex: 2,
        cityName: 'Lisbon',
        countryCode: 'PT',
        photos: [
          { fileName: 'lisbon-alfama-rooftops.jpg', caption: 'The morning after Santo António' },
        ],
      },
    ],
  },
  {
    id: 'giulia-london',
    ownerId: 'giulia',
    title: 'London and Paris, museums only',
    start: { yearsAgo: 1, monthAndDay: '03-20' },
    visibility: 'public',
    story: 'Nine museums in four days. I regret nothing but the shoes.',
    days: [
      {
        dayIndex: 0,
        cityName: 'London',
        countryCode: 'GB',
        photos: [
          {
            fileName: 'london-victoria-and-albert-museum.jpg',
            caption: 'I could live in this room',
          },
        ],
      },
      {
        dayIndex: 3,
        cityName: 'Paris',
        countryCode: 'FR',
        photos: [
          { fileName: 'paris-pont-alexandre.jpg' },
          { fileName: 'gallery-spiral-staircase.jpg' },
        ],
      },
    ],
  },
  {
    id: 'deniz-georgia',
    ownerId: 'deniz',
    title: 'Over the border to Georgia',
    start: { yearsAgo: 1, monthAndDay: '07-18' },
    visibility: 'public',
    story: 'Dumplings, mountain roads and toasts that lasted longer than the meal.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Tbilisi',
        countryCode: 'GE',
        photos: [
          { fileName: 'kazbegi-hilltop-church.jpg', caption: 'A day trip up the Military Road' },
          { fileName: 'cheese-board.jpg' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Tbilisi',
        countryCode: 'GE',
        photos: [{ fileName: 'bakery-loaves.jpg' }],
      },
    ],
  },
  {
    id: 'amina-andalusia',
    ownerId: 'amina',
    title: 'Patterns of Andalusia',
    start: { yearsAgo: 1, monthAndDay: '04-12' },
    visibility: 'public',
    story: 'Two sketchbooks filled. The same stars as at home, in different colours.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Granada',
        countryCode: 'ES',
        photos: [{ fileName: 'granada-alhambra.jpg' }],
      },
      {
        dayIndex: 2,
        cityName: 'Seville',
        countryCode: 'ES',
        photos: [
          {
            fileName: 'seville-plaza-de-espana.jpg',
            caption: 'Every bench is a different province',
          },
        ],
      },
    ],
  },
  {
    id: 'freya-patagonia',
    ownerId: 'freya',
    title: 'Patagonia, into the wind',
    start: { yearsAgo: 1, monthAndDay: '12-01' },
    visibility: 'public',
    story: 'Three days around the massif. The towers showed themselves on the last morning.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Puerto Natales',
        countryCode: 'CL',
        photos: [
          { fileName: 'torres-del-paine.jpg', caption: 'Finally' },
          { fileName: 'turquoise-mountain-lake.jpg' },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Puerto Natales',
        countryCode: 'CL',
        photos: [{ fileName: 'isle-of-skye.jpg' }],
      },
    ],
  },
  {
    id: 'tomas-rio',
    ownerId: 'tomas',
    title: 'Three shows in Rio',
    start: { yearsAgo: 1, monthAndDay: '08-21' },
    visibility: 'public',
    story: 'One afternoon off, and I spent it well.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Rio de Janeiro',
        countryCode: 'BR',
        photos: [
          { fileName: 'rio-de-janeiro-sugarloaf.jpg' },
          { fileName: 'concert-crowd.jpg', caption: 'View from the desk' },
        ],
      },
    ],
  },
  {
    id: 'longtext-trams',
    ownerId: 'longtext',
    title: 'Weihnachtsmarktstraßenbahnrundreise 冬の路面電車の旅 رحلة الشتاء 🚋',
    start: { yearsAgo: 2, monthAndDay: '12-27' },
    visibility: 'public',
    story:
      'Von Wien über Prag bis Tallinn, ausschließlich mit öffentlichen Verkehrsmitteln und Hochgeschwindigkeitszugverbindungsalternativen.\n\n年末年始を路面電車の中で過ごしました。窓の外はずっと雪でした。\n\nكانت رحلة طويلة وباردة وجميلة، وسأكررها في العام القادم.',
    days: [
      {
        dayIndex: 0,
        cityName: 'Vienna',
        countryCode: 'AT',
        story:
          'Первый день: снег, глинтвейн и трамвай номер один по всему Рингу, три круга подряд.',
        photos: [
          {
            fileName: 'prague-christmas-tree.jpg',
            caption: 'Rathausplatzweihnachtsbaumbeleuchtungszeremonie、そして温かいワイン 🍷',
          },
        ],
      },
      {
        dayIndex: 2,
        cityName: 'Ceske Budejovice',
        countryCode: 'CZ',
        photos: [{ fileName: 'cafe-interior.jpg' }],
      },
      {
        dayIndex: 4,
        cityName: 'Frankfurt am Main',
        countryCode: 'DE',
        photos: [{ fileName: 'city-fireworks.jpg' }],
      },
      {
        dayIndex: 6,
        cityName: 'Tallinn',
        countryCode: 'EE',
        photos: [{ fileName: 'tallinn-christmas-market.jpg' }],
      },
    ],
  },
];
