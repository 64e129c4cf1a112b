import { listUnmatchedWords, matchConcepts, type ConceptMatch } from '../../search/conceptMatches';
import { isKnownWord } from '../../search/spelling';
import { compilePatterns } from './patterns';

/** `possible` is settled by search: it is a request only if travelers wrote about exactly that. */
export type TravelIntent = 'clear' | 'possible' | 'none';

const WE = '(?:i|we|you|one|people|tourists?|a tourist|locals|visitors)';

/** Asks what to do or where to go, whatever else the text says. */
export const OPEN_REQUEST_PATTERN = compilePatterns(`
  (?:things?|stuff|something|anything|activities|places?|what|where|lot|much) (?:\\w+ ){0,3}to (?:do|see|visit|go|explore|check out),
  what (?:\\w+ ){0,3}(?:can|should|could|do|must|shall) ${WE} (?:\\w+ )?(?:do|see|visit)(?: in| there| here| today| tonight| this| for fun| at| on| around| while| when|$),
  things (?:\\w+ )?${WE} (?:can|could|should) (?:do|see), where (?:\\w+ ){0,4}(?:go|travel|visit|vacation|head|spend|explore)(?: to| next| in| on| for| this| my| if| today| tonight|$),
  tourists?, touristy, tourism, attractions?, sights, sightseeing, si(?:te|ght) seeing, landmarks?, must see, worth (?:seeing|visiting|a visit), destinations?,
  (?:fun|popular|best|good|some|any|what|which|outdoor) activities, entertainment, vacation\\w*, getaway, ${WE} (?:are |am )?(?:bored|visiting), im (?:bored|visiting),
  (?:good|best|nice|fun|cool|great|interesting|popular|top) (?:places?|spots?), whats (?:fun|good|on|there|nearby), (?:travel|trip) (?:ideas?|suggestions?|recommendations?|tips),
  (?:any|some|local) (?:tips|recommendations|suggestions|ideas)(?: for| in)?$, what do you (?:recommend|suggest), what experiences`);

const SIGNALS: [weight: number, pattern: RegExp][] = [
  // Asks for a place.
  [
    2,
    compilePatterns(`
    where (?:\\w+ ){0,2}(?:can|could|should|do|might|would|shall) ${WE}, where to, where (?:\\w+ ){0,2}(?:good|best|nice|cheap|serves?|sells?|has),
    somewhere, anywhere, someplace, places?, spots?, joints?, venues?, restaurants?, eatery, eateries, cafes?, near (?:me|here|by|us|the|my), nearby, nearest, closest,
    around here, close by, in town, in the (?:area|city), in this (?:town|city), (?:to|go|going) (?:out to )?eat, eat out, who (?:\\w+ ){0,3}(?:serves|sells)`),
  ],
  // Asks for a suggestion or states a wish.
  [
    1,
    compilePatterns(`
    recommend\\w*, suggest\\w*, ideas?, options?, looking for, (?:is|are) there, any, best, good, great, nice, decent, popular, top, famous, to (?:hike|eat|see|drink|shop), wheres?, find, craving, crave, fancy, in the mood,
    (?:i|we|id|wed|kids?|son|daughter|wife|husband|partner|friend|mum|mom|dad) (?:\\w+ )?(?:want|wants|wanna|need|needs|like|love|loves|feel like|could use|prefer),
    (?:im|were|is|are) into, (?:can|could|should) (?:i|we), something, anything, tonight, visit, try, here`),
  ],
  // Asks for general knowledge.
  [
    -2,
    compilePatterns(`
    ^who(?:s|m)? (?!.*(?:serves|sells|(?:has|does|makes) (?:the best|a good|good))), why, (?:when|where|what|how|which \\w+) (?:\\w+ )?(?:was|were|did), what year, how (?:many|old|tall|big|deep|fast|heavy|often),
    how long (?:does|do|is|did|can|will|should), how much (?:does|do|should|money|water|\\w+ (?:is in|should|do|does)), defin\\w+, meaning of, what does .* mean, stand for,
    difference between, (?:better|bigger|healthier|worse|faster) than, invented, discovered, founded, born, died in, facts?, explain, what (?:causes|happens|happened|makes|color|colour),
    (?:largest|tallest|smallest|longest|fastest|richest|deepest), in the world, capital of, population, made (?:of|from), come from, tell me about (?:the )?(?:history|life), history of,
    is it (?:bad|true|healthy|normal|possible|illegal|legal), (?:good|bad|safe|healthy) for (?:you|me|my|dogs|cats), ^(?:do|does|can|are) (?!i|we|you|they|there|any|the|people|locals)\\w+s`),
  ],
  // Asks for instructions or gives a device a command.
  [
    -2,
    compilePatterns(`
    how (?:\\w+ ){1,2}(?:make|cook|bake|boil|prepare|clean|remove|become|grow|build|draw|tie|play|install|use|care|train|tell|know|keep|treat|start|change|replace|get rid|get better|brew|store), (?:best|easiest|good) way to (?!see|spend|get|visit|explore|meet),
    ^(?:please |can you |could you |will you |i need you to |i want you to )?(?:set|turn|play|call|text|send|remind|add|delete|remove|cancel|order|open|close|start|stop|switch|change|update|schedule|read|write|sing|calculate|lock|unlock|check|make|put|pay|transfer|record|download|install|dim|increase|lower|create|track|compare|solve|email|dial|mute|reset|enable|disable)`),
  ],
  [-1, compilePatterns('^how (?:do|can|should|would|does|to)')],
  // Belongs to another field.
  [
    -3,
    compilePatterns(`
    stocks?(?! up), shares, invest\\w*, dow, nasdaq, crypto\\w*, bitcoin, mortgages?, loans?, tax, taxes, insurance, credit, debt, 401k, retirement, salary, net worth, interest rates?, bank, banks, account, overdraft, economy, inflation, market trends?, marketing,
    nfl, nba, mlb, nhl, super bowl, world series, playoffs?, scores?, scored, standings, coach, quarterback, championship, (?:who|team) (?:won|wins), players?, oscars?, grammys?, celebrit\\w+, actress, episodes?, tv, television, netflix, channel, podcasts?, lyrics, released?, characters?, sequel,
    president, senat\\w+, congress, election, vote, voting, politic\\w+, government, democra\\w+, republican\\w*, brexit, news, headlines?, lawyer, attorney, laws?, divorce,
    homework, algebra, math\\w*, equations?, formula, square root, divided, chemistry, biology, theory, evolution, college, degree, tuition, exams?, essay, jobs?, career, resume, interview, hiring,
    recipes?, calories, ingredients (?:in|for|do), substitute, vitamins?, symptoms?, diseases?, cancer, diabetes, side effects?, cure, contagious, blood pressure, cholesterol, lose weight, dosage,
    engine, tires, oil change, brakes?, windshield, mileage, mpg, transmission, dealership, my (?:car|truck|house|yard|lawn|garden|backyard|garage|fridge|oven|sink|roof|computer|calendar|list|order|bill|contacts),
    plumber, thermostat, alarm, timer, password, software, apps?, website, android, windows, bluetooth, settings, ringtone, volume, brand, amazon, facebook, twitter, youtube, google, warranty, real estate,
    horoscope, zodiac, jokes?, lottery, your (?:name|favou?rite), are you, forecast, temperature, (?:whats|hows|what is|how is|what will) the weather, feed my (?:cat|dog|fish), breeds?, species`),
  ],
];

const QUESTION_PATTERN = compilePatterns(`
  ^(?:please )?(?:what|whats|which|how|hows|who|whos|when|whens|why|is|are|am|do|does|did|can|could|will|would|should|has|have|tell|give|show|list|name|get|look up|search)`);
const PERSONAL_PATTERN = compilePatterns(
  'i, im, we, us, our, where, there, here, near\\w*, places?, spots?, restaurants?',
);

const CLEAR_SCORE = 3;
const POSSIBLE_SCORE = 2;
const OPEN_REQUEST_WEIGHT = 3;

/** From 1, for a passing mention of a travel concept, to 3, for a text about nothing else. */
function scoreVocabulary(words: string[], matches: ConceptMatch[]): number {
  const unmatchedCount = listUnmatchedWords(words, matches).length;
  if (unmatchedCount === 0) return 3;
  return matches.some(({ isNeed }) => isNeed) || matches.length >= unmatchedCount ? 2 : 1;
}

/** Weighs the evidence that a text asks for a place, an activity or practical help. */
export function assessTravelIntent(
  { searchText, correctedText }: { searchText: string; correctedText: string },
  hasDestination: boolean,
): TravelIntent {
  const words = correctedText.split(' ');
  const matches = matchConcepts(words, 'question');
  const isQuestion = QUESTION_PATTERN.test(correctedText);
  const isOpenRequest = OPEN_REQUEST_PATTERN.test(correctedText);
  const isImpersonalQuestion =
    isQuestion && !isOpenRequest && !PERSONAL_PATTERN.test(correctedText);
  // Spelling correction can erase a signal: it turns "crypto" into "crypt".
  const signals = SIGNALS.filter(
    ([, pattern]) => pattern.test(correctedText) || pattern.test(searchText),
  );
  const phrasingScore =
    signals.reduce((sum, [weight]) => sum + weight, 0) +
    (isOpenRequest ? OPEN_REQUEST_WEIGHT : 0) -
    Number(isImpersonalQuestion);

  if (matches.length === 0) {
    if (phrasingScore >= CLEAR_SCORE) return 'clear';
    // The words may still name a place or a dish, and a name makes up for an impersonal question.
    return phrasingScore + Number(!words.every(isKnownWord)) >= 0 ? 'possible' : 'none';
  }
  const score =
    phrasingScore + scoreVocabulary(words, matches) + Number(!isQuestion || hasDestination);
  if (score >= CLEAR_SCORE) return 'clear';
  return score >= POSSIBLE_SCORE ? 'possible' : 'none';
}
