import KDBush from 'kdbush';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CITY_COLUMNS, SEARCH_COLUMNS, type Area } from '../src/geo/tableFormat';
import { assignCityRows } from './districts';
import { buildLandMask } from './landMask';
import { PLACES_PATH, readPlaces } from './places';
import { createRegionLookup, REGIONS_PATH } from './regions';
import { buildSearchEntries } from './searchEntries';

type TableFiles = Record<string, NodeJS.ArrayBufferView | string>;

const INPUT_HASH_FILE_NAME = 'inputHash.txt';

function hashInputs(): string {
  const inputPaths = [
    ...readdirSync(__dirname).map((fileName) => path.join(__dirname, fileName)),
    path.join(__dirname, '../src/geo/tableFormat.ts'),
    path.join(__dirname, '../../domain/src/geo/placeNames.ts'),
    path.join(__dirname, '../../domain/src/geo/countries.json'),
    PLACES_PATH,
    REGIONS_PATH,
  ];
  const hash = createHash('sha256');
  for (const inputPath of inputPaths) hash.update(readFileSync(inputPath));
  return hash.digest('hex');
}

function encodeTextColumn(name: string, texts: string[]): TableFiles {
  const offsets = new Uint32Array(texts.length + 1);
  texts.forEach((text, index) => (offsets[index + 1] = offsets[index] + Buffer.byteLength(text)));
  return { [`${name}.txt`]: texts.join(''), [`${name}Offset.bin`]: offsets };
}

function encodeAreas(areas: Area[]): TableFiles {
  const serializedAreas = areas.map((area) => JSON.stringify(area));
  const indexByArea = new Map([...new Set(serializedAreas)].map((area, index) => [area, index]));
  return {
    'areas.json': `[${[...indexByArea.keys()].join()}]`,
    'area.bin': CITY_COLUMNS.area.from(serializedAreas, (area) => indexByArea.get(area)!),
  };
}

async function buildTableFiles(): Promise<TableFiles> {
  // Started first, because sharp draws it on another thread.
  const landMask = buildLandMask();
  const places = readPlaces().sort((a, b) => a.id - b.id);
  const getRegion = createRegionLookup(places);
  const searchEntries = buildSearchEntries(places, getRegion);
  const spatialIndex = new KDBush(places.length, 64, Float32Array);
  for (const { lat, lng } of places) spatialIndex.add(lng, lat);
  spatialIndex.finish();
  const areas = places.map((place) => ({
    countryCode: place.countryCode,
    region: getRegion(place),
    regionCode: place.adminCodes[0],
    timeZone: place.timeZone,
  }));
  const names = places.map(({ name }) => name);
  const searchNames = searchEntries.map(({ name }) => name);
  return {
    'id.bin': CITY_COLUMNS.id.from(places, ({ id }) => id),
    'lat.bin': CITY_COLUMNS.lat.from(places, ({ lat }) => lat),
    'lng.bin': CITY_COLUMNS.lng.from(places, ({ lng }) => lng),
    'population.bin': CITY_COLUMNS.population.from(places, ({ population }) => population),
    'nameCount.bin': CITY_COLUMNS.nameCount.from(places, (place) => place.alternateNames.length),
    'cityRow.bin': CITY_COLUMNS.cityRow.from(assignCityRows(places, spatialIndex)),
    ...encodeTextColumn('name', names),
    ...encodeAreas(areas),
    'spatialIndex.bin': new Uint8Array(spatialIndex.data),
    'landMask.bin': await landMask,
    ...encodeTextColumn('searchName', searchNames),
    'searchRow.bin': SEARCH_COLUMNS.searchRow.from(searchEntries, ({ row }) => row),
    'searchNameType.bin': SEARCH_COLUMNS.searchNameType.from(searchEntries, (e) => e.nameType),
  };
}

/** Writes the table that `functions/src/geo` reads, unless it is up to date with its inputs. */
export async function buildCityTable(outputDirectory: string): Promise<void> {
  const hashPath = path.join(outputDirectory, INPUT_HASH_FILE_NAME);
  const inputHash = hashInputs();
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === inputHash) return;

  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(await buildTableFiles())) {
    writeFileSync(path.join(outputDirectory, fileName), content);
  }
  writeFileSync(hashPath, inputHash);
}
