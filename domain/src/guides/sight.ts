import type { Category } from '../common';

/** A well-known place from the bundled guide content, never a traveler's post. */
export interface Sight {
  id: string;
  name: string;
  category: Category;
  lat: number;
  lng: number;
  description: string;
}
