import { askInMemory } from '../../../benchmarks/assistant/askInMemory';
import { createMemoryIndex } from '../../../benchmarks/assistant/memoryIndex';

const index = createMemoryIndex([
  {
    category: 'food',
    placeName: 'Brasa',
    title: 'Steak for dinner',
    body: 'Book ahead. The ribeye is superb.',
  },
  { category: 'food', placeName: 'Horta', title: 'Vegan all day', body: 'A plant-based kitchen.' },
  {
    category: 'cafes',
    placeName: 'Norte',
    title: 'Stay for hours',
    body: 'Every bench has a socket.',
  },
  { category: 'outdoors', placeName: 'Monte', title: 'Above the river', body: 'Come at dusk.' },
]);

/** Returns the reply to the last of `texts`. */
async function askInTurn(...texts) {
  let reply = null;
  for (const text of texts) reply = await askInMemory(text, index, reply);
  return reply;
}

test.each([
  ['Is it rude to leave food on my plate?', 'culture'],
  ['Do shops take cards?', 'currency'],
  ['How do metro tickets work?', 'transport'],
  ['Teach me some useful phrases', 'phrases'],
  ['Does my pasport need six months left?', 'entry'],
  ['Someone stole my wallet', 'emergency'],
  ['Should I pack an adaptor?', 'electricity'],
  ['How many hours ahead is it?', 'timeZone'],
  ['My phone is about to die', 'recommendation'],
  ['Is there a cafe with power outlets?', 'recommendation'],
  ['Dinner for under 20 euros', 'recommendation'],
  ['I have three days here', 'itinerary'],
  ['Who painted the ceiling of the Sistine Chapel?', 'unsupported'],
  ['Set a timer for the pasta', 'unsupported'],
  ['Convert 9 pounds to kilos', 'unsupported'],
  ["What's on my to-do list?", 'unsupported'],
  ['Is there a viewpoint?', 'recommendation'],
  ['Things to do in Atlanta, Georgia', 'recommendation'],
  ['Best knife for steak', 'unsupported'],
  ['Find out why people go vegan', 'unsupported'],
  ['Best juicy steak', 'recommendation'],
  ['We want to end the day with a steak', 'recommendation'],
  ['steak', 'recommendation'],
  ['Is it safe at night?', 'recommendation'],
  ['Are the museums free?', 'recommendation'],
  ['What’s the local dish?', 'recommendation'],
  ['How do I find a steak?', 'recommendation'],
  ['Do I need to rinse steak?', 'unsupported'],
  ['My steak is burnt', 'unsupported'],
  ['Where can I check my credit score?', 'unsupported'],
  ['cash?', 'currency'],
  ['Money in Poland', 'currency'],
  ['How much money do I have?', 'unsupported'],
  ['time in London', 'timeZone'],
  ['Plan a 2 day trip', 'itinerary'],
  ['Plan a day trip', 'recommendation'],
  ['Tell me about Lisbon', 'recommendation'],
  ['Tell me about Belém Tower', 'recommendation'],
  ['What is Jerónimos Monastery?', 'recommendation'],
  ['Tell me about Napoleon', 'unsupported'],
  ['?!', 'unsupported'],
  ['constructor', 'unsupported'],
])('classifies "%s" as %s', async (text, topic) => {
  expect((await askInTurn(text)).topic).toBe(topic);
});

test.each([
  ['Where can I eat in Porto?', 'Porto'],
  ['Should I tip in Japan?', 'Tokyo'],
  ['plugs in swizerland', 'Zürich'],
  ['things to do in Nice', 'Nice'],
  ['somewhere nice to split a pizza', 'Lisbon'],
  ['a place for turkey sandwiches', 'Lisbon'],
  ['pastries in Belém', 'Lisbon'],
  ["I'm from Canada, do I need a visa?", 'Lisbon'],
])('answers "%s" for %s', async (text, cityName) => {
  expect((await askInTurn(text)).city.name).toBe(cityName);
});

test.each([
  [['50 euros in yen'], /^50 EUR is about [\d,]+ JPY, at the rate of /],
  [['how many yen for €1.234,50'], /^1,234.50 EUR is about [\d,]+ JPY/],
  [['two hundred and fifty Canadian dollars in Korean won'], /^250 CAD is about [\d,]+ KRW/],
  [['50 euros in yen', 'and in pounds?'], /^50 EUR is about [\d.]+ GBP/],
  [['50 euros in yen', 'and 200?'], /^200 EUR is about [\d,]+ JPY/],
])('converts %j', async (texts, expected) => {
  expect((await askInTurn(...texts)).text).toMatch(expected);
});

test('translates a phrase into the language that a follow-up names', async () => {
  const { text } = await askInTurn('How do I say bye?', 'and in Japanese?');
  expect(text).toBe('In Japanese, “Goodbye” is さようなら, pronounced sayōnara.');
});

test('does not translate a sentence that only contains a known phrase', async () => {
  const { text } = await askInTurn('How do I say "no onions please"?');
  expect(text).toMatch(/^That isn't in my Portuguese phrasebook/);
});

test('answers with only the sentence of the guide that was asked about', async () => {
  expect((await askInTurn('Should I tip?', 'and in Japan?')).text).toBe(
    'Japan: There is no tipping in Japan.',
  );
});

test('quotes the relevant sentence of an insight', async () => {
  expect((await askInTurn('ribeye')).text).toContain('“The ribeye is superb.”');
});

test('keeps a dietary preference in a follow-up', async () => {
  expect((await askInTurn('vegan lunch?', 'and for dinner?')).insightIds[0]).toBe('1');
});

test('cites other insights when asked for more', async () => {
  expect((await askInTurn('What should I see?', 'anything else?')).insightIds).toEqual(['3']);
});

test('labels sights as guide content', async () => {
  const { text, insightIds } = await askInTurn('Is there a castle?');
  expect(text).toContain('From the Wayleaf guide:');
  expect(insightIds).toEqual([]);
});

test('says that it found nothing and offers other questions', async () => {
  expect(await askInTurn('Where can I go zorbing?')).toMatchObject({
    text: expect.stringMatching(/^I found nothing on that for Lisbon/),
    insightIds: [],
    suggestions: ['What should I see?', 'Should I tip?', 'How do I get in from the airport?'],
  });
});

test('does not suggest the question that it could not answer', async () => {
  const { suggestions } = await askInMemory(
    'what should i see in Sligo',
    createMemoryIndex([]),
    null,
  );

  expect(suggestions).toEqual([
    'Should I tip?',
    'How do I get in from the airport?',
    'Where can I eat well?',
  ]);
});

test('says that it does not know a named place', async () => {
  const { text } = await askInTurn('Do I need a visa for Wakanda?');

  expect(text).toMatch(/^I don't know that place, so this is for Lisbon\./);
});

test('warns that the voltage differs from the home country', async () => {
  expect((await askInTurn('Which plug do I need?')).text).toContain('At home you have 120 V');
});

test('changes the length of an itinerary in a follow-up', async () => {
  expect((await askInTurn('Plan 3 days', 'make it 2 days')).itineraryDayCount).toBe(2);
});

test('acknowledges thanks', async () => {
  expect((await askInTurn('Thanks!')).text).toMatch(/^You're welcome!/);
});
