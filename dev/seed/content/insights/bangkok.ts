import type { SeedInsight } from '../types';

export const BANGKOK_INSIGHTS: SeedInsight[] = [
  {
    id: 'insight-78',
    authorId: 'kenji',
    category: 'food',
    place: { name: 'Yaowarat Road', lat: 13.74, lng: 100.51 },
    rating: 5,
    fileNames: ['bangkok-tuk-tuks-night.jpg', 'ramen-bowl.jpg'],
    title: 'Peppery noodle soup under the neon',
    body: 'Come by metro to Wat Mangkon after six. Start with rolled noodles and crisp pork, then follow the longest line of locals. Many stalls rest on Mondays.',
  },
  {
    id: 'insight-79',
    authorId: 'maya',
    category: 'hiddenGems',
    place: { name: 'Wat Pho', lat: 13.7465, lng: 100.493 },
    rating: 5,
    fileNames: ['bangkok-temple-roofs.jpg'],
    title: 'Stay in the courtyards after the tours leave',
    body: 'By five the tiled spires are glowing and nearly deserted. Get a foot massage at the temple school, then cross to the pier for sunset behind Wat Arun.',
  },
  {
    id: 'insight-80',
    authorId: 'morgan',
    category: 'localEvents',
    place: { name: 'Rama VIII Park', lat: 13.768, lng: 100.495 },
    rating: 4,
    fileNames: ['city-fireworks.jpg'],
    title: 'Loy Krathong by the river',
    body: 'On the November full moon families float candles on little baskets of leaves. Choose one made of banana stem, and come on foot: the roads stand still.',
  },
];
