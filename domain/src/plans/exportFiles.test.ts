import { XMLParser, XMLValidator } from 'fast-xml-parser';
import ICAL from 'ical.js';

import { formatPlanCalendar } from './calendarFile';
import { formatPlanGpx } from './gpxFile';

const NAMES = [
  'Fish, chips; and "peas"',
  "<b>Tom's</b> & Jerry's ]]>",
  'C:\\new\\route',
  'First line\nEND:VEVENT',
  '東京の喫茶店🍵'.repeat(8),
  'مقهى الحافة',
];
const PLAN = { id: 'p', name: 'Trip', city: { name: 'Lisbon' }, startDate: '2027-12-31', days: 2 };
const ITEM = {
  id: 'a',
  placeName: 'Sé',
  lat: 38.71,
  lng: -9.13,
  category: 'art',
  day: 1,
  order: 0,
};

const formatCalendar = (plan, items) => formatPlanCalendar(plan, items, new Date(0));

function parseEvents(plan, items) {
  // The round trip through UTF-8 would corrupt a surrogate pair that folding had split.
  const text = Buffer.from(formatCalendar(plan, items)).toString();
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return events.map((event) => new ICAL.Event(event));
}

function parseGpx(plan, items) {
  const text = formatPlanGpx(plan, items);
  expect(XMLValidator.validate(text)).toBe(true);
  const isArray = (tagName) => ['wpt', 'rte', 'rtept'].includes(tagName);
  return new XMLParser({ ignoreAttributes: false, isArray }).parse(text).gpx;
}

describe('calendar file', () => {
  test('has one all-day event for each day', () => {
    const dates = parseEvents(PLAN, []).map((event) => `${event.startDate} ${event.endDate}`);
    expect(dates).toEqual(['2027-12-31 2028-01-01', '2028-01-01 2028-01-02']);
  });

  test('lists the stops of a day in order, with their notes', () => {
    const items = [{ ...ITEM, id: 'b', placeName: 'Graça', order: 1, note: 'Sunset' }, ITEM];
    expect(parseEvents(PLAN, items)[0].description).toBe('1. Sé\n2. Graça – Sunset');
  });

  test.each(NAMES)('keeps the name %j', (name) => {
    const [event] = parseEvents({ ...PLAN, name }, [{ ...ITEM, placeName: name }]);
    expect([event.summary, event.description]).toEqual([`${name}: day 1`, `1. ${name}`]);
  });

  test('has no line longer than 75 bytes', () => {
    const lines = formatCalendar({ ...PLAN, name: NAMES.join() }, []).split('\r\n');
    expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });
});

describe('GPX file', () => {
  test('has a waypoint for an item without a day', () => {
    expect(parseGpx(PLAN, [{ ...ITEM, day: null }]).wpt).toEqual([
      { '@_lat': '38.710000', '@_lon': '-9.130000', name: 'Sé', type: 'Art' },
    ]);
  });

  test('has an ordered route for each day with stops', () => {
    const items = [{ ...ITEM, id: 'b', placeName: 'Graça', order: 1 }, ITEM];
    expect(parseGpx(PLAN, items).rte).toMatchObject([
      { name: 'Day 1', rtept: [{ name: 'Sé' }, { name: 'Graça' }] },
    ]);
  });

  test.each(NAMES)('keeps the name %j', (name) => {
    const gpx = parseGpx({ ...PLAN, name }, [{ ...ITEM, placeName: name, note: name }]);
    expect(gpx).toMatchObject({ metadata: { name }, wpt: [{ name, desc: name }] });
  });

  test('replaces a control character that XML forbids', () => {
    expect(parseGpx(PLAN, [{ ...ITEM, placeName: 'a\u0007b' }]).wpt[0].name).toBe('a b');
  });
});
