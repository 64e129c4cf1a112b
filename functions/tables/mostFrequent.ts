import { groupBy } from '@wayleaf/domain';

export function findMostFrequentValue<Value>(values: readonly Value[]): Value | null {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0] ?? null;
}
