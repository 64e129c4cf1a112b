import { compilePatterns } from './patterns';

const WE = '(?:i|we|you|one|people|tourists?|a tourist|locals|visitors)';

/** Asks what to do or where to go. */
export const OPEN_REQUEST_PATTERN = compilePatterns(`
  (?:things?|stuff|something|anything|activities|places?|what|where|lot|much) (?:\\w+ ){0,3}to (?:do|see|visit|go|travel|explore|check out),
  what (?:\\w+ ){0,3}(?:can|should|could|do|must|shall) ${WE} (?:\\w+ )?(?:do|see|visit)(?: in| with (?:the |my |our )?(?:kids|children|family)| there| here| today| tonight| this| for fun| at| on| around| while| when|$),
  (?:things|what) (?:\\w+ )?${WE} (?:can|could|should) (?:do|see), fun things, (?:my|our) next vacation,
  (?:recommendations?|suggestions?|ideas) .*(?:travel\\w*|trip|visit\\w*),
  where (?:\\w+ ){0,4}(?:go|travel|visit|vacation|head|spend|explore)(?: to| next| in| on| for| this| my| if| today| tonight|$),
  tourists?, touristy, tourism, attractions?, sights, sightseeing, si(?:te|ght) seeing,
  landmarks?, must see, worth (?:seeing|visiting|doing|a visit|checking out), destinations?,
  ^tell (?:me|us) about$, (?:known|famous) for$, (?:cant|shouldnt|not) (?:i |we )?miss, (?:my|our) next (?:trip|holiday), (?:go|travel) on holiday,
  spend (?:an?|the|my|our) (?:morning|afternoon|evening|day),
  (?:fun|popular|best|good|some|any|what|which|outdoor) activities, entertainment, (?:for|on) (?:a |my |our )?(?:next |summer |family )?vacation, vacation (?:spots?|ideas?|suggestions?|recommendations?), (?:to|i|we) vacation,
  getaway, day trips?, ${WE} (?:are |am )?(?:bored|visiting), im (?:bored|visiting),
  (?:good|best|nice|fun|cool|great|interesting|popular|top) (?:places?|spots?),
  whats (?:fun|good|on|open|there|nearby),
  (?:travel|trip) (?:ideas?|suggestions?|recommendations?|tips),
  (?:any|some|local) (?:tips|recommendations|suggestions|ideas)(?: for| in)?$,
  what do you (?:recommend|suggest), what experiences`);

/** Asks for a place. */
export const PLACE_PATTERN = compilePatterns(`
  where (?:\\w+ ){0,2}(?:can|could|should|do|might|would|shall) ${WE}, where to,
  where (?:\\w+ ){0,2}(?:good|best|nice|cheap|serves?|sells?|has), somewhere, anywhere,
  someplace, places?, spots?, joints?, venues?, restaurants?, eatery, eateries, dining, cafes?,
  near (?:me|here|by|us|the|my), nearby, nearest, closest(?! to the), around here, close by,
  in town, in the (?:area|city), in this (?:town|city), (?:to|go|going) (?:out to )?eat,
  eat out, who (?:\\w+ ){0,3}(?:serves|sells)`);

/** Ties a request to the city that the user is in. */
export const LOCAL_PATTERN = compilePatterns('here, locals?, around$, downtown, city, town');

/** Starts as a question or as a request for information. */
export const QUESTION_PATTERN = compilePatterns(`
  ^(?:what|whats|which|how|hows|who|whos|when|whens|why|is|are|am|do|does|did|can|could|will),
  ^(?:would|should|has|have|tell|give|show|list|name|get|look up|search)`);

/** Asks for a suggestion or states a wish. */
export const SUGGESTION_PATTERN = compilePatterns(`
  recommend\\w*, suggest\\w*, ideas?, options?, looking for, (?:is|are) there, any, best, good,
  open, great, nice, decent,
  like$, are on, popular, top, famous, to (?:hike|eat|see|drink|shop), wheres?,
  find, craving, crave, fancy, in the mood,
  (?:i|we|id|wed|kids?|son|daughter|wife|husband|partner|friend|mum|mom|dad) (?:\\w+ )?(?:want|wants|wanna|need|needs|like|love|loves|feel like|could use|prefer),
  (?:im|were|is|are) into,
  (?:can|could|should) (?:i|we) (?:go|eat|try|see|visit|get|order|bring|stay|drink|watch|rent|hire|swim|leave),
  something, anything, tonight, visit, try, here`);

/** Asks for general knowledge. */
export const KNOWLEDGE_PATTERN = compilePatterns(`
  ^who(?:s|m)? (?!.*(?:serves|sells|(?:has|does|makes) (?:the best|a good|good))), why,
  (?:when|where|what|how|which \\w+) (?:\\w+ )?(?:was|were|did), what years?, best (?:works?|pieces|paintings|odds), which \\w+ is (?:best|better) for, safe (?:with|to take),
  how (?:many|old|tall|big|deep|fast|heavy|often), how long (?:does|do|is|did|can|will|should),
  how much (?:does|do|should|money|water|\\w+ (?:is in|should|do|does)), defin\\w+, meaning of,
  what does .* mean, stand for, difference between,
  (?:better|bigger|healthier|worse|faster) than, invented, discovered, founded, born, died in,
  facts?, explain, what (?:causes|happens|happened|makes|color|colour),
  (?:largest|tallest|smallest|longest|fastest|richest|deepest), in the world, capital of,
  population, made (?:of|from), come from, tell me about (?:the )?(?:history|life), history of,
  is it (?:bad|true|healthy|normal|possible|illegal|legal),
  (?:good|bad|safe|healthy) for (?:you|me|my|dogs|cats),
  ^(?:do|does|can|are) (?!i|we|you|they|there|any|the|people|locals|.* (?:problem|allowed|welcome|here|open|expensive|crowded|nearby))\\w+s,
  (?:know|learn|information|info|details|more) (?:about|on|regarding),
  wh(?:at|ere|en) (?:do|does|did) (?!i |we |you |people|locals|tourists|visitors|travell?ers|one |.* offer)\\w+,
  where did, where(?:s| is| are) my, of all time, (?:19|20)\\d\\d,
  (?:has|have|is|are) the (?:most|least|highest|lowest)(?! \\w+ (?:place|spot|restaurant|view|beach|park|bar|cafe|museum|attraction|sight|thing)),
  average, rates?, percent(?:age)? of, benefits?, sources? of, rules (?:of|for), types of,
  kinds of, whats in an?, what is in an?, ^what(?:s| is) an? \\w+$,
  (?:will it|going to|has it|did it) (?:rain|snow)\\w*,
  should i (?:name|feed|cut|use|plant|call|quit|sell|marry), ^where do \\w+s (?:live|sleep|nest|grow),
  (?:kind|type|size|sort) (?:of )?\\w+ should i (?:get|buy|use), how (?:is|are) \\w+ \\w+ed,
  how (?:does|do) (?:an?|the) (?:\\w+ ){1,2}work, most famous (?:works?|songs?|books?|quotes?),
  (?:is|are) .* reliable$, what goes (?:in|into), what \\w+s go with, (?:goes|pairs?) (?:well )?with,
  should i get an? \\w+ or, signs of, record for, plot of`);

/** Asks how to make or do something at home. */
export const INSTRUCTION_PATTERN = compilePatterns(`
  (?<!learn )how (?:\\w+ ){1,2}(?:make|cook|bake|boil|prepare|clean|remove|become|grow|build|draw|tie|play|install|use|care|train|tell|know|keep|treat|start|change|replace|get rid|get better|brew|store|fix|stop|quit|improve),
  (?:best|easiest|good|a) (?:way|time) to (?!see|spend|get|visit|explore|meet|go|eat),
  what (?:can|should) i (?:make|cook), teach my, (?:help|teach) me (?:to |with )?(?!find|choose|pick|plan|decide)\\w+,
  can i (?:freeze|mix|take \\w+ with|use|substitute|swap|reheat|put|feed),
  (?:should i|can i|want to|like to|ok to) (?:cook|bake|reheat|plant|knit|sell|return|lose),
  instructions, (?:steps|directions|tips) (?:for|on|to) (?:mak|cook|bak|build|clean|grow|writ)\\w+,
  (?:mak|cook|bak|grow|brew)\\w* .*at home, leftovers?, from scratch, get involved, stains? out`);

/** Gives a device a command. */
export const COMMAND_PATTERN = compilePatterns(`
  ^(?:set|turn|play(?! \\w+ games)|call|text|send|remind|add|delete|remove|cancel|order|close|start|stop|switch|change|update|schedule|write|sing|calculate|lock|unlock|check(?! out)|make|put|pay|transfer|download|install|dim|increase|decrease|lower|raise|create|track|compare|solve|email|dial|mute|reset|enable|disable|wake|sign|notify|alert|inform|forward|block|activate|connect|sync|save|edit|move|renew|report|count|define|describe|summarize|draft|reschedule|postpone|cross|pair|shuffle|skip(?! the (?:line|queue))|pause|resume|snooze|roll|flip|spell|freeze|request|clear|repeat|restart|reboot|log|tweet|share|copy|rename|adjust|arm|preheat|submit|apply|register|subscribe|unsubscribe|reply|message),
  ^(?:open|read|record|walk|water|wash|clean|vacuum|heat|feed|brew|cook|fix|charge|print|run|get me|bring me) (?:up )?(?:my|the),
  ^(?:find|locate) my,
  ^take an? (?:picture|photo|selfie|note|screenshot), ^let (?:my|\\w+ know), ^(?:tell|ask) my,
  ^buy (?:me|more|some)`);

/** Concerns the user's lists, job, home, devices or media, or the assistant itself. */
export const PERSONAL_AFFAIRS_PATTERN = compilePatterns(`
  (?:to ?do|shopping|grocery|chore|wish) list, chores, my calendar, read me, (?:find|locate) my (?:phone|keys), reminders?, agenda, voicemails?,
  missed calls?, text messages?, pto, (?:vacation|sick|holiday) (?:days?|time|leave|request), (?:time|days?) off from,
  take (?:a )?vacation from, paycheck, payday, get paid, resign\\w+, (?:checking|savings) balance, savings,
  did i (?:spend|leave|ask|pay|walk|lock|miss), (?:have|did) i (?:used|earned|spent), routing number, my pin,
  coupons?, promo code, (?:deal|sale|price|discount) on an?, my (?:package|subscription|tap|faucet|printer|router|plants?|landlord|neighbou?rs?),
  lawn ?mower, dishwasher, microwave, vacuum, mattress, carpet cleaner, roofer, electrician, contractor, handyman, realtor, accountant,
  (?:dog|cat|puppy|baby) (?:keeps|wont stop), (?:name|names) for (?:my|a), should i (?:watch|read|listen to)(?: tonight| next)?$,
  (?:this|next|that) (?:song|track), sitcoms?, (?:funny|cat) videos?, new \\w+ (?:film|movie|album), python, javascript,
  do you (?:like|believe|love|have (?:pets|kids|a family|feelings)), (?:where|how) do you (?:live|feel), your (?:hobbies|age|job), you are, ^youre, ^good (?:morning|afternoon|evening|night)$, we be friends,
  (?:sleep|feel|focus) better, ^(?!where).*good (?:book|novel|anime)s?(?: to (?:read|watch)| this \\w+)?$,
  (?:best|good) (?:\\w+ ){0,2}(?:headphones|shampoo|golf clubs?|stretches|exercises|paint|antivirus|tablet|blender)`);

/** Belongs to a field other than travel. */
export const OTHER_FIELD_PATTERN = compilePatterns(`
  stocks?(?! up), shares, invest\\w*, dow, nasdaq, crypto\\w*, bitcoin, mortgages?, refinanc\\w+, roth, ira, w2, loans?, tax,
  taxes, insurance, credit, debt, 401k, retirement, salary, net worth, interest rates?, bank,
  banks, account, overdraft, economy, inflation, market trends?, marketing, nfl, nba, mlb, nhl,
  super bowl, world series, playoffs?, scores?, scored, standings, coach, quarterback,
  championship, (?:who|team) (?:won|wins), players?, oscars?, grammys?, celebrit\\w+, actress,
  episodes?, tv, television, netflix, channel, podcasts?, lyrics, released?, characters?,
  sequel, president, senat\\w+, congress, election, vote, voting, politic\\w+, government,
  democra\\w+, republican\\w*, brexit, news, headlines?, lawyer, attorney, laws?, divorce,
  homework, algebra, math\\w*, equations?, formula, square root, divided, chemistry, biology,
  theory, evolution, college, degree, tuition, exams?, essay, jobs?, career, resume, interview,
  hiring, recipes?, calories, ingredients (?:in|for|do), substitute, vitamins?, symptoms?,
  diseases?, cancer, diabetes, side effects?, cure, contagious, blood pressure, cholesterol,
  lose weight, dosage, engine, tires, oil change, brakes?, windshield, mileage, mpg,
  transmission, dealership, cruise control, my (?:\\w+ )?(?:kia|honda|toyota|ford|nissan|chevy|bmw|jeep),
  customer (?:service|support), (?:area|volume|perimeter) of an?, goalkeepers?,
  my (?:car|truck|house|yard|lawn|garden|backyard|garage|fridge|oven|sink|roof|computer|calendar|list|order|bill|contacts),
  plumber, thermostat, alarm, timer, password, software, apps?, website, android, windows,
  bluetooth, settings, ringtone, volume, brand, amazon, facebook, twitter, youtube, google,
  warranty, real estate, horoscope, zodiac, jokes?, lottery, your (?:name|favou?rite), are you,
  forecast, temperature, (?:whats|hows|what is|how is|what will) the weather,
  feed my (?:cat|dog|fish), breeds?, species, hbo, hulu, spotify, playlist, newsletter,
  crime rate, therapist, dmv, (?:used|new) car, acne, abs, belly fat, disorder, surgery,
  vaccin\\w+, pregnancy test, career, wages?, unemployment, supreme court, constitution,
  company, companies, ceo, business (?:plan|loan), billion\\w*, tournament,
  league (?:table|leader), touchdowns?, home runs?, trade deadline, rookie, mvp, box office,
  albums? (?:sales|came), best selling,
  (?:good|best|top|new) (?:\\w+ )?(?:movies?|songs?|laptops?|video games?|phones?|cars?)(?: to \\w+| for \\w+| right now)?$`);
