import { createHash } from 'node:crypto';

export interface Random {
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Equal values of `seed` give equal sequences. */
export function createRandom(seed: string): Random {
  let callCount = 0;
  const getNumber = (min: number, max: number): number => {
    const digest = createHash('sha256').update(`${seed}:${callCount++}`).digest();
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  };
  return { getNumber, pickItem: (items) => items[Math.floor(getNumber(0, items.length))] };
}
