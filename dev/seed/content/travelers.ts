import type { User } from '@wayleaf/domain';

import { TEST_LOGINS } from '../../testLogins';
import type { PictureFileName } from '../illustrations/catalog';

export interface SeedTraveler extends Pick<
  User,
  'id' | 'username' | 'bio' | 'homeCountry' | 'interests' | 'role'
> {
  /** Defaults to `<id>@example.test`. */
  email?: string;
  avatarFileName?: PictureFileName;
  followeeIds: string[];
}

const { newUser, traveler, moderator } = TEST_LOGINS;

export const TRAVELERS: SeedTraveler[] = [
  {
    id: newUser.uid,
    email: newUser.email,
    username: 'noor',
    bio: '',
    homeCountry: 'NL',
    interests: ['food', 'art'],
    followeeIds: [],
  },
  {
    id: traveler.uid,
    email: traveler.email,
    username: 'maya_roams',
    bio: 'Window seats, night markets and long walks with no plan. Home is Toronto, for now.',
    homeCountry: 'CA',
    interests: ['food', 'hiddenGems', 'cafes'],
    avatarFileName: 'turquoise-mountain-lake.jpg',
    followeeIds: ['ines', 'kenji', 'giulia', 'deniz', 'amina', 'freya'],
  },
  {
    id: moderator.uid,
    email: moderator.email,
    username: 'morgan',
    role: 'moderator',
    bio: 'I keep Wayleaf friendly. Off duty, I am on a slow train somewhere.',
    homeCountry: 'GB',
    interests: ['outdoors', 'localEvents'],
    followeeIds: ['maya', 'freya'],
  },
  {
    id: 'ines',
    username: 'ines_lx',
    bio: 'Born in Graça. I will argue about custard tarts for as long as you like.',
    homeCountry: 'PT',
    interests: ['food', 'cafes', 'hiddenGems'],
    avatarFileName: 'lisbon-tram.jpg',
    followeeIds: ['maya', 'giulia', 'tomas', 'amina'],
  },
  {
    id: 'kenji',
    username: 'kenji_eats',
    bio: 'Tokyo. Two hundred bowls of ramen a year, and notes on each.',
    homeCountry: 'JP',
    interests: ['food', 'nightlife'],
    avatarFileName: 'ramen-bowl.jpg',
    followeeIds: ['maya', 'ines', 'priya'],
  },
  {
    id: 'giulia',
    username: 'giulia_in_giro',
    bio: 'Art restorer in Rome. I travel for ceilings.',
    homeCountry: 'IT',
    interests: ['art', 'hiddenGems'],
    avatarFileName: 'positano-dusk.jpg',
    followeeIds: ['maya', 'ines', 'deniz'],
  },
  {
    id: 'deniz',
    username: 'deniz',
    bio: 'Ferry commuter between two continents. Tea first, questions later.',
    homeCountry: 'TR',
    interests: ['cafes', 'food', 'localEvents'],
    avatarFileName: 'istanbul-galata-tower.jpg',
    followeeIds: ['maya', 'amina'],
  },
  {
    id: 'amina',
    username: 'amina_wanders',
    bio: 'Textile designer, collecting colours from Marrakesh outwards.',
    homeCountry: 'MA',
    interests: ['art', 'hiddenGems', 'outdoors'],
    avatarFileName: 'chefchaouen-blue-steps.jpg',
    followeeIds: ['maya', 'giulia', 'deniz'],
  },
  {
    id: 'freya',
    username: 'freya_outside',
    bio: 'Mountain guide. If a city has a hill, I am on it by seven.',
    homeCountry: 'NO',
    interests: ['outdoors'],
    avatarFileName: 'norway-fishing-village.jpg',
    followeeIds: ['maya', 'morgan'],
  },
  {
    id: 'tomas',
    username: 'tomas_afterdark',
    bio: 'Sound engineer on tour. I see most cities after midnight.',
    homeCountry: 'AR',
    interests: ['nightlife', 'localEvents'],
    followeeIds: ['maya', 'ines', 'kenji'],
  },
  {
    id: 'priya',
    username: 'priya_pours',
    bio: 'Coffee buyer. One carry-on, one hand grinder.',
    homeCountry: 'IN',
    interests: ['cafes', 'food'],
    followeeIds: ['maya', 'kenji', 'ines'],
  },
  {
    id: 'longtext',
    username: 'wolfgang_maximiliano',
    bio: 'Donaudampfschifffahrtsgesellschaftskapitän außer Dienst. 世界中の路面電車に乗るために旅をしています。 أحب السفر بالقطار البطيء. Путешествую медленно и пишу длинно 🚋🌍',
    homeCountry: 'BA',
    interests: ['food', 'nightlife', 'hiddenGems', 'outdoors', 'cafes', 'art', 'localEvents'],
    followeeIds: ['maya'],
  },
];
