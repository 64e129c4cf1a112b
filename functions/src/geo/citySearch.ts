import {
  COUNTRIES,
  listCountrySearchNames,
  listUnique,
  normalizePlaceName,
  type City,
} from '@wayleaf/domain';

import { cityRows, getArea, getCity, nameCounts, populations } from './cityTable';
import { findLowerBound, readNumberColumn, readTextColumn } from './tableFiles';
import { NAME_TYPE, SEARCH_COLUMNS, type Area } from './tableFormat';

interface Match {
  row: number;
  nameType: number;
  isExact: boolean;
  score: number;
}

/** Added to the logarithmic prominence, so 1 point outweighs a city ten times the size. */
const BONUS_BY_NAME_TYPE: Record<number, { exact: number; prefix: number }> = {
  [NAME_TYPE.primary]: { exact: 2, prefix: 0 },
  [NAME_TYPE.alternate]: { exact: 0.5, prefix: -2 },
  [NAME_TYPE.region]: { exact: 1, prefix: -3 },
};
const DISTRICT_PENALTY = 1;
/** An alternate name is not shown, so a match on one puzzles unless it is nearly the best. */
const MAX_ALTERNATE_SCORE_GAP = 1;

const searchNames = readTextColumn('searchName');
const searchRows = readNumberColumn('searchRow', SEARCH_COLUMNS.searchRow);
const nameTypes = readNumberColumn('searchNameType', SEARCH_COLUMNS.searchNameType);
const countryNamesByCode = new Map(
  COUNTRIES.map((country) => [country.code, listCountrySearchNames(country)]),
);

const findFirstEntry = (name: string): number =>
  findLowerBound(searchNames.length, (index) => searchNames.getText(index) >= name);

function getProminence(row: number): number {
  const penalty = cityRows[row] === row ? 0 : DISTRICT_PENALTY;
  return Math.log10((populations[row] + 100) * Math.sqrt(nameCounts[row])) - penalty;
}

function listPrefixMatches(prefix: string): Match[] {
  const start = findFirstEntry(prefix);
  const exactEnd = findFirstEntry(`${prefix}\u0000`);
  return Array.from({ length: findFirstEntry(`${prefix}\uffff`) - start }, (_, offset) => {
    const index = start + offset;
    const [row, nameType, isExact] = [searchRows[index], nameTypes[index], index < exactEnd];
    const bonus = BONUS_BY_NAME_TYPE[nameType][isExact ? 'exact' : 'prefix'];
    return { row, nameType, isExact, score: getProminence(row) + bonus };
  });
}

/** Whether `qualifier` starts the area's region, its country, or the region and then the country. */
function isAreaMatch({ countryCode, region, regionCode }: Area, qualifier: string): boolean {
  const countryNames = countryNamesByCode.get(countryCode) ?? [];
  const regionNames = [region ?? '', regionCode].map(normalizePlaceName);
  return [
    ...countryNames,
    ...regionNames.flatMap((name) => countryNames.map((country) => `${name} ${country}`)),
  ].some((text) => text.startsWith(qualifier));
}

/** Reads "porto portugal" as a whole name, and as a name followed by a region or country. */
function listQueryMatches(text: string): Match[] {
  const words = text.split(' ');
  const qualifiedMatches = words.slice(1).flatMap((_, index) => {
    const qualifier = words.slice(index + 1).join(' ');
    return listPrefixMatches(words.slice(0, index + 1).join(' ')).filter(
      ({ row, isExact }) => isExact && isAreaMatch(getArea(row), qualifier),
    );
  });
  return [...listPrefixMatches(text), ...qualifiedMatches];
}

function rankRows(matches: Match[]): number[] {
  const sortedMatches = [...matches].sort((a, b) => b.score - a.score);
  return listUnique(
    sortedMatches
      .filter(
        ({ score, nameType }) =>
          nameType === NAME_TYPE.primary ||
          score >= sortedMatches[0].score - MAX_ALTERNATE_SCORE_GAP,
      )
      .map(({ row }) => row),
  );
}

export function searchCityTable(query: string, limit: number): City[] {
  const text = normalizePlaceName(query);
  return text ? rankRows(listQueryMatches(text)).slice(0, limit).map(getCity) : [];
}

export function findCityByExactName(name: string, countryCode?: string): City | null {
  const text = normalizePlaceName(name);
  if (!text) return null;
  const [row] = rankRows(
    listPrefixMatches(text).filter(
      (match) =>
        match.isExact &&
        match.nameType !== NAME_TYPE.region &&
        (!countryCode || getArea(match.row).countryCode === countryCode),
    ),
  );
  return row === undefined ? null : getCity(row);
}
