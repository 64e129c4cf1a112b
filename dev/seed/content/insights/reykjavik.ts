import type { SeedInsight } from '../types';

export const REYKJAVIK_INSIGHTS: SeedInsight[] = [
  {
    id: 'insight-81',
    authorId: 'freya',
    category: 'outdoors',
    place: { name: 'Elliðaárdalur', lat: 64.119, lng: -21.84 },
    rating: 5,
    fileNames: ['iceland-waterfall-pan.mp4', 'iceland-waterfall.jpg'],
    title: 'A waterfall you can reach by city bus',
    body: 'A salmon river runs right through Reykjavík, with birch woods and small falls along an easy loop. It is a good test of your rain gear before the south coast.',
  },
  {
    id: 'insight-82',
    authorId: 'maya',
    category: 'food',
    place: { name: 'Brauð & Co', lat: 64.1441, lng: -21.926 },
    rating: 5,
    fileNames: ['bakery-loaves.jpg'],
    title: 'Cinnamon buns while it is still dark',
    body: 'Look for the painted house below the big church. They bake all morning, so ask which tray came out last and eat it before your gloves go back on.',
  },
  {
    id: 'insight-83',
    authorId: 'morgan',
    category: 'hiddenGems',
    place: { name: 'Sundhöllin', lat: 64.1418, lng: -21.9207 },
    rating: 5,
    fileNames: [],
    title: 'Skip the lagoon, soak with the neighbours',
    body: 'The oldest public baths in town have hot tubs on the roof and cost a fraction of the spas. Shower properly first, without a swimsuit. They do check.',
  },
];
