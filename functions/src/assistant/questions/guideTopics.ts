import type { AssistantTopic } from '@wayleaf/domain';

import { matchConcepts } from '../../search/conceptMatches';
import { isContentWord, splitWords } from '../../search/words';
import type { MoneyRequest } from './money';
import { compilePatterns } from './patterns';
import { LANGUAGE_NAMES } from './phraseRequest';
import { namesOtherField } from './travelIntent';

interface TopicRule {
  topic: AssistantTopic;
  pattern: RegExp;
  /** Vetoes `pattern` where its words have another sense. */
  exception?: RegExp;
}

const LANGUAGE = `(?:${LANGUAGE_NAMES.join('|')})`;
const VEHICLE =
  '(?:metro|subway|tube|bus|buses|trams?|trains?|taxis?|cabs?|ubers?|lyft|ferry|ferries|transit|tuk tuks?)';
const APPLIANCE =
  '(?:chargers?|hair ?dryer|shaver|straighteners?|curling iron|electric \\w+|electronics|appliances?|devices?)';
const DAY_COUNT = String.raw`(?:\d+|a|one|two|three|four|five|six|seven|ten)`;
/** Asks for a venue, which insights answer even when a guide section shares its words. */
const VENUE_PATTERNS = `
  cafes?, coffee, restaurants?, bars?, library, somewhere, anywhere, places?(?! like), spots?, shops?, malls?`;

function createRule(topic: AssistantTopic, patterns: string, exceptions?: string): TopicRule {
  return {
    topic,
    pattern: compilePatterns(patterns),
    exception: exceptions ? compilePatterns(exceptions) : undefined,
  };
}

function findRule(rules: TopicRule[], text: string): TopicRule | undefined {
  return rules.find(({ pattern, exception }) => pattern.test(text) && !exception?.test(text));
}

/** The first matching rule decides. A phrase comes first because it can quote any other topic. */
const RULES = [
  createRule(
    'phrases',
    `(?:phrases?|words?|sentence) in ${LANGUAGE}, how (?:\\w+ ){0,5}(?:say|said),
    (?:way|words?) (?:\\w+ ){0,4}(?:to )?say, translat\\w+,
    (?:say|said|says|words?|phrases?|expression|call|means?|ask|tell someone|pronounce|spell|write|greet) .*(?:in|into|were|was|as an?) (?:an? )?${LANGUAGE},
    ${LANGUAGE} (?:words?|phrases?|terms?|expressions?|equivalent|way|for (?!dinner|lunch|two|tonight)\\w+),
    in ${LANGUAGE}(?: please| for me| language)?$, ^in ${LANGUAGE},
    (?:word|phrase|slang|expression) (?:for|means) .* (?:in|${LANGUAGE}),
    (?:useful|basic|local|common|handy|essential|key) (?:phrases?|words?|slang|expressions?|language),
    phrasebook, english (?:\\w+ )?spoken, by (?:with|in) english,
    ${LANGUAGE}s? (?:people )?(?:say|call),
    (?:what|which) languages? (?:\\w+ ){0,3}(?:speak|spoken|use|used),
    (?:they|people|locals|anyone) speak, how (?:do|can|to) (?:i |you )?ask for,
    what (?:do|would) (?:they|people|locals) (?:call|say), what (?:would|do|should) i say (?:to|for|if|when),
    (?:put|turn|change|convert) .* (?:in|into|to) ${LANGUAGE}, (?:teach me|learn) (?:some |a little |basic )?${LANGUAGE}$,
    how (?:to|do i|would i|can i) (?:thank|apologi[sz]e|pronounce)`,
    'programming, coding, comedy, tours?, films?, movies?, books?, menus?, degree, major, your boss, to your, raise, promotion, refund, divorce, sign language, interview, languages? did',
  ),
  createRule(
    'timeZone',
    `time ?zones?, time difference, local time, what time is it, whats the time, what is the time,
    (?:current time|time now|time right now|time is it) (?:in|there|here), gmt, utc,
    hours? (?:ahead|behind|difference), far (?:ahead|behind) is,
    daylight savings?, clocks (?:change|go), change the clocks, zone of time,
    (?:eastern|central|pacific|mountain|standard) time, (?:on|in) the same time as, (?:ahead|behind) .*time$,
    what time (?:would|will) it be, (?:tell me|know) the time in`,
  ),
  createRule(
    'entry',
    `e?visas?, passports?, esta, etias, schengen, immigration, border (?:control|crossing),
    through customs, customs (?:rules|forms?|allowance), entry (?:requirements?|rules?|permit),
    international via,
    (?:documents?|paperwork|papers|permit|permission|id card) .*(?:visit|travel|enter|go to|get into|trip)\\w*,
    (?:need|required|requirements?|allowed) (?:\\w+ ){0,3}(?:to enter|for entry),
    enter the country, how (?:long|many days) can (?:\\w+ ){1,2}stay, allowed to stay,
    (?:travel|entry) authori[sz]ation, an eta for,
    (?:tourist|travel|visitor) permit, apply .*before (?:flying|travel\\w*|going|visiting),
    let (?:me|us) in(?:to)?$, (?:with|on) (?:just|only) (?:an|my) id`,
    `visa (?:credit |debit |gift )?(?:cards?|bill|account|balance|stock|payment), mastercard, (?:apr|limit|balance|interest|owe|charge|points) .*my visa,
    (?:accept|take) visa, (?:lost|stolen|stole) (?:my )?passport, passport (?:photos?|was stolen),
    immigration (?:reform|policy|debate)`,
  ),
  createRule(
    'electricity',
    `plugs?, sockets?, outlets?, adapt[eo]rs?, volts?, voltage, prongs?,
    (?:power|electric\\w*|travel|need a|bring a) converters?,
    converters? .*(?:travel|need|in|for), electricity (?:in|like|there|here), mains,
    (?:will|would|do|does|can|if|whether) .*${APPLIANCE} .*(?:work|fit), (?:use|bring) my ${APPLIANCE},
    (?:110|120|220|230|240) ?v, (?:need|pack|bring) a (?:converter|transformer),
    (?:kind|type|sort) of (?:power|electricity|current), electrical (?:connections?|standards?|systems?),
    electricity (?:110|120|220|230|240)`,
    `${VENUE_PATTERNS}, where (?:can|could|to|do|is|are)(?!.* type), spark, ear ?plugs?, drain, news, media,
    wrench, catalytic, install\\w*, replace, wire, fix, eye, factory, shopping, smart (?:plugs?|outlets?|sockets?|home), battery,
    currency, hdmi, hybrid, creative`,
  ),
  createRule(
    'emergency',
    `emergency, emergencies, ambulance,
    (?:call|phone|ring|contact|reach|need|number for|get) (?:the )?(?:police|cops),
    police (?:number|phone|station), fire (?:brigade|department|service), on fire, 911, 112, 999,
    (?:been|was|got) (?:robbed|mugged|attacked|assaulted|pickpocketed|snatched), (?:get|got) hurt, stolen, stole my,
    lost (?:my )?passport, heart attack, chest pains?, not breathing, cant breathe, unconscious,
    bleeding, (?:had|been) an? (?:car )?(?:accident|crash), fainted,
    someone is following me, (?:child|son|daughter) is missing,
    (?:badly|seriously) (?:hurt|injured), collapsed, choking, drowning, overdosed?, theres a fire,
    need a (?:doctor|hospital), (?:nearest|closest) hospital`,
    'fund, brake, contacts?, kit, identity, national emergency, history, movie',
  ),
  createRule(
    'itinerary',
    `itinerar(?:y|ies), ${DAY_COUNT} day (?:trip|visit|stay),
    (?:plan|map out|put together) (?:\\w+ ){0,3}(?:days?|weekend|week|trip|visit|stay),
    (?:day|trip|weekend) (?:plan|schedule), day by day, (?:with|have) (?:24|48|72) hours,
    (?:have|got|spend|spending|here for|staying for|do in|see in|do with|do for) ${DAY_COUNT} (?:full )?days?,
    ^${DAY_COUNT} (?:days?|week)(?: in)?(?: with \\w+)?$, spend (?:a|the|my) (?:weekend|week), (?:24|48|72) hours in`,
    'where, (?:a|one) day trip, meal, diet, workout, suggest\\w* (?:\\w+ ){0,3}(?:places?|destinations?)',
  ),
  createRule(
    'culture',
    `tipping, (?:i|we|to|you|people|locals|they) (?:\\w+ )?tip, (?:a|much) tip,
    tips? (?:expected|included|customary|the \\w+), expect tips, gratuity, service charge, etiquette, customs,
    customary, manners, taboos?, rude, polite, impolite, offensive, offend, disrespectful,
    faux pas, dress code, dos and donts, (?:local|the) culture, culture (?:like|in|of),
    (?:cultural|culture|social|local) (?:norms|rules|differences), cultur\\w+ tips,
    (?:ok|okay|acceptable|appropriate) to (?:wear|\\w+ in public), what not to do, shake hands,
    (?:cover|remove|take off) (?:my|our) (?:shoulders|knees|head|hair|shoes),
    (?:should|do|can) (?:i|we) (?:wear|dress|bow|haggle|bargain), is (?:haggling|bargaining), leave (?:for )?the (?:waiter|server),
    what to wear, how to dress, greet\\w*,
    (?:what time|when|how late|how early) do (?:people|locals|they) (?:\\w+ )?(?:eat|have|dine), meal ?times`,
    'where, somewhere, interview, wedding, work, alexa, who',
  ),
  createRule(
    'transport',
    `(?:get|getting|move|travel) (?:around|between), walk everywhere, public (?:transport\\w*|transit), transport,
    (?:from|to) (?:the )?airport, airport (?:to|transfer|bus|train|shuttle),
    (?:take|taking|use|using|catch|by|ride|hail|pay for|last|first|night|is there an?|are there|do they have|which) (?:the |an? )?${VEHICLE},
    ${VEHICLE} (?:tickets?|pass|passes|cards?|fares?|system|lines?|map|run|runs|work|works|costs?|safe|reliable|expensive|available|stop|to|from),
    (?:^is|^are|does|do|about|how much (?:is|are)) (?:the |an? )?${VEHICLE},
    ^(?:the )?${VEHICLE}(?: hours| times| apps?| tips)?$, (?:is|are) the ${VEHICLE}$,
    (?:travel|transit|oyster|day|rail) (?:card|pass), side of the road,
    drive on, (?:rent|hire|need) a car, car (?:rental|hire),
    driving (?:in|here|there|permit|licen[cs]e), (?:can|should) (?:i|we) drive, walkable,
    how (?:do|can) (?:i|we) get (?:to|from|into town), (?:pay|tickets?) (?:on|for) the ${VEHICLE}`,
    `${VENUE_PATTERNS}, luggage, bags?, gym, scenic, kill, sandwich\\w*, stock, dog, puppy,
    invented, sleep`,
  ),
];

const CURRENCY_PATTERN = compilePatterns(`
  currency, currencies, (?:exchange|conversion) rates?, rate of exchange, (?:what|which|kind of|local) money, (?:exchange|change) (?:some |my )?(?:money|cash),
  atms?, cash machines?, (?:need|carry|bring|use|pay in|pay with|prefer|local) cash, cash or card,
  much cash (?:should|to), cards? (?:widely )?(?:accepted|ok|everywhere), contactless,
  (?:take|accept|pay by|pay with) (?:credit |debit )?(?:cards?|visa|mastercard|amex)`);
const CONVERSION_PATTERN = compilePatterns(`
  convert\\w*, conversion, exchange\\w*, change, rates?, worth, equals?, equivalent, value, trade, strong\\w*, weak\\w*, local, accept\\w*,
  how much (?:is|are), (?:get|buy) (?:for|with), how far (?:does|will), ^(?:whats |what is )?[\\d ]+ ?\\w+(?: in| here| there)?$, (?:use|take|spend|pay in|pay with) (?:the )?\\w+(?: in| here| there)?$`);
const NOT_CURRENCY_PATTERN = compilePatterns(`
  crypto\\w*, bitcoin, stocks?, shares?, gold, silver, oil, kilo\\w*, kgs?, ounces?, grams?, tons?, stone, weigh\\w*, lose, calories, interest, loan, mortgage,
  salary, net worth, account, dollar (?:bill|store|tree), under, less than, cups?`);

function isCurrencyQuestion(text: string, { currencyCodes }: MoneyRequest): boolean {
  if (NOT_CURRENCY_PATTERN.test(text)) return false;
  if (currencyCodes.length > 1 || CURRENCY_PATTERN.test(text)) return true;
  return currencyCodes.length === 1 && CONVERSION_PATTERN.test(text);
}

/** Words with other senses. They count only alone ("cash?") or with a place ("time in Oslo"). */
const KEYWORD_RULES = [
  createRule('phrases', 'phrases, expressions, language'),
  createRule('timeZone', '(?:^|the )time(?! to| of| for), ahead of, ^is behind'),
  createRule('electricity', 'power(?: supply| points?)?, electricity'),
  createRule('entry', 'border, paperwork, documents, id$, (?:get into|enter)$'),
  createRule('currency', 'cash, money, pay, (?:credit|debit) cards?', 'where'),
  createRule('transport', `${VEHICLE}, drive, driving`),
  createRule('culture', 'culture, traditions, tip'),
  createRule('emergency', 'police, hospital, dial'),
  createRule('itinerary', `${DAY_COUNT} (?:days|week), ^(?:a )?weekend in$`),
];
const DESTINATION_REFERENCE_PATTERN = compilePatterns('here, (?<!is |are )there, locals?');
const VENUE_PATTERN = compilePatterns(VENUE_PATTERNS);
const MAX_OTHER_WORD_COUNT = 1;

function findKeywordTopic(text: string, hasDestination: boolean): AssistantTopic | null {
  const rule = findRule(KEYWORD_RULES, text);
  if (!rule || VENUE_PATTERN.test(text)) return null;
  const otherText = text.replace(rule.pattern, '');
  if (!hasDestination && !DESTINATION_REFERENCE_PATTERN.test(text))
    return otherText === '' ? rule.topic : null;
  const otherWords = splitWords(otherText).filter(isContentWord);
  const hasOtherSubject =
    otherWords.length > MAX_OTHER_WORD_COUNT ||
    namesOtherField(otherText) ||
    matchConcepts(otherWords, 'question').length > 0;
  return hasOtherSubject ? null : rule.topic;
}

/** Words of the rules that the travel vocabulary lacks, so that their misspellings are corrected. */
export const TOPIC_WORDS = `
  timezone translate phrase visa passport adapter adaptor converter voltage electricity emergency
  ambulance police itinerary etiquette currency exchange convert recommend suggest attraction
  amex lyft`
  .trim()
  .split(/\s+/);

/** The topic of a question that the guide answers, or null. `text` is normalized. */
export function findGuideTopic(
  text: string,
  money: MoneyRequest,
  hasDestination: boolean,
): AssistantTopic | null {
  const rule = findRule(RULES, text);
  const isConversion = money.currencyCodes.length > 1;
  if (rule && !isConversion) return rule.topic;
  if (isCurrencyQuestion(text, money)) return 'currency';
  return rule?.topic ?? findKeywordTopic(text, hasDestination);
}
