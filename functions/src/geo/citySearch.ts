import {
  COUNTRIES,
  listCountrySearchNames,
  listUnique,
  normalizePlaceName,
  type City,
} from '@wayleaf/domain';

import { cityRows, getArea, getCity, nameCounts, populations } from './cityTable';
import { listSingleEdits, listSpellings } from './nameVariants';
import { findLowerBound, readNumberColumn, readTextColumn } from './tableFiles';
import { MIN_WELL_KNOWN_NAME_COUNT, NAME_TYPE, SEARCH_COLUMNS, type Area } from './tableFormat';

interface Match {
  row: number;
  nameType: number;
  score: number;
}

/** Added to the logarithmic prominence, so 1 point outweighs a city ten times the size. */
const BONUS_BY_NAME_TYPE: Record<number, { exact: number; prefix: number }> = {
  [NAME_TYPE.primary]: { exact: 2, prefix: 0 },
  [NAME_TYPE.alternate]: { exact: 0.5, prefix: -2 },
  [NAME_TYPE.region]: { exact: 1, prefix: -3 },
  [NAME_TYPE.alias]: { exact: 6, prefix: -2 },
};
const DISTRICT_PENALTY = 1;
/** An alternate name is not shown, so a match on one is kept only near the best score. */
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

function toMatch(index: number, isExact: boolean): Match {
  const [row, nameType] = [searchRows[index], nameTypes[index]];
  const bonus = BONUS_BY_NAME_TYPE[nameType][isExact ? 'exact' : 'prefix'];
  return { row, nameType, score: getProminence(row) + bonus };
}

function listExactMatches(name: string): Match[] {
  const matches: Match[] = [];
  for (let index = findFirstEntry(name); searchNames.getText(index) === name; index++) {
    matches.push(toMatch(index, true));
  }
  return matches;
}

/** The names that start with `prefix` and are longer. */
function listPrefixMatches(prefix: string): Match[] {
  const start = findFirstEntry(`${prefix}\u0000`);
  const length = findFirstEntry(`${prefix}\uffff`) - start;
  return Array.from({ length }, (_, offset) => toMatch(start + offset, false));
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
function listNameMatches(text: string, listVariants: (name: string) => string[]): Match[] {
  const words = text.split(' ');
  return words.flatMap((_, index) => {
    const qualifier = words.slice(index + 1).join(' ');
    return listVariants(words.slice(0, index + 1).join(' '))
      .flatMap(listExactMatches)
      .filter(({ row }) => !qualifier || isAreaMatch(getArea(row), qualifier));
  });
}

/** Only a well-known place is offered for a typo: most strings are one edit from some village. */
function listTypoMatches(text: string): Match[] {
  return listNameMatches(text, listSingleEdits).filter(
    ({ row, nameType }) =>
      nameType === NAME_TYPE.alias || nameCounts[row] >= MIN_WELL_KNOWN_NAME_COUNT,
  );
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
  if (!text) return [];
  const matches = [
    ...listNameMatches(text, listSpellings),
    ...listSpellings(text).flatMap(listPrefixMatches),
  ];
  return rankRows(matches.length > 0 ? matches : listTypoMatches(text))
    .slice(0, limit)
    .map(getCity);
}

export function findCityByExactName(name: string, countryCode?: string): City | null {
  const text = normalizePlaceName(name);
  if (!text) return null;
  const [row] = rankRows(
    listSpellings(text)
      .flatMap(listExactMatches)
      .filter(({ nameType }) => nameType === NAME_TYPE.primary || nameType === NAME_TYPE.alternate)
      .filter((match) => !countryCode || getArea(match.row).countryCode === countryCode),
  );
  return row === undefined ? null : getCity(row);
}
