import type { TravelerNeed } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import type { Interest, Pace } from '@wayfinch/common';
import { definePhrases, type PhraseTable } from './phrases.ts';

export const INTEREST_PHRASES: PhraseTable<Interest> = [
  ['museums', definePhrases('museums?, exhibitions?, culture, cultural')],
  ['art', definePhrases('arts?, artsy, galler(?:y|ies), paintings?, sculptures?, murals?, design')],
  [
    'history',
    definePhrases(
      'history, historic(?:al)?, ancient, ruins, castles?, palaces?, heritage, monuments?, archa?eolog[a-z]+',
    ),
  ],
  ['architecture', definePhrases('architecture, architectural, buildings, gaudi')],
  [
    'religion',
    definePhrases(
      'temples?, shrines?, church(?:es)?, cathedrals?, mosques?, synagogues?, monasteries, religio(?:n|us), sacred, spiritual',
    ),
  ],
  [
    'nature',
    definePhrases(
      'nature, parks?, gardens?, outdoors?, outdoorsy, outside, green spaces?, greenery, lakes?, waterfalls?, wildlife, animals',
    ),
  ],
  [
    'views',
    definePhrases(
      'views?, viewpoints?, lookouts?, panoramas?, sunsets?, scenic, scenery, photos?, photography, rooftops?, skyline',
    ),
  ],
  [
    'food',
    definePhrases(
      'food, foodies?, eat, eats, eating, restaurants?, cuisine, culinary, dining, cafes?, coffee, pastr(?:y|ies), bakeries, tapas, sushi, ramen, pizza, pasta, tacos, seafood, gelato, cakes?, wine',
    ),
  ],
  [
    'shopping',
    definePhrases('shopping, shops?, boutiques?, markets?, souvenirs?, vintage, souks?, bazaars?'),
  ],
  [
    'nightlife',
    definePhrases(
      'nightlife, night life, bars?, pubs?, clubs?, clubbing, partying, cocktails?, drinks, beer',
    ),
  ],
  ['science', definePhrases('science, technology, aquariums?, dinosaurs')],
  ['music', definePhrases('music, concerts?, opera, jazz, fado, flamenco')],
  ['beaches', definePhrases('beach(?:es)?, swim(?:ming)?, surf(?:ing)?, seaside')],
  ['hiking', definePhrases('hikes?, hiking, trails?, trek(?:king)?, mountains')],
];

export const PACE_PHRASES: PhraseTable<Pace> = [
  ['normal', definePhrases('(?:normal|moderate|medium|regular|average) pace, balanced')],
  [
    'relaxed',
    definePhrases(`
      (?:not|nothing|no|dont|cant|cannot|without|less)(?: want| to| be| too| so| very| being)* (?:rush(?:ed|ing)?|busy|packed|hectic|intense|tiring|strenuous|(?:much )?walking|walk (?:too |very )?(?:much|far)),
      too (?:busy|packed|full|much|long|tiring|hectic|intense|many (?:stops|things|places)), relax(?:ed|ing)?, slow(?:ly|er)?,
      easy, easier, easygoing, lazy, leisurely, chill(?:ed)?, laid back, gentle, calm(?:er)?, light(?:er|en)?, unhurried,
      (?:fewer|less) (?:stops|things|places|stuff), elderly`),
  ],
  [
    'packed',
    definePhrases(`
      packed, pack (?:in|more), busy, busier, fuller, intense, fast(?:er)?, ambitious, non stop, whirlwind, see everything,
      see it all, as (?:much|many [a-z]+) as, cram, fill, too (?:empty|light|slow), more (?:stops|things|places|sights|stuff|to do), another stop`),
  ],
];

export const CHILDREN_PHRASES = definePhrases(`
  kids?, child(?:ren)?, toddlers?, bab(?:y|ies), family, sons?, daughters?, little ones, stroller, grandkids,
  (?:[1-9]|1[0-4]) (?:years?|yrs?) olds?, (?:[1-9]|1[0-4]) ?yo`);

export const RAIN_PHRASES = definePhrases(
  'rain(?:y|s|ing)?, pouring, wet, (?:bad|awful|terrible) weather, storm(?:y|s)?, indoors?, inside',
);

export const LOW_BUDGET_PHRASES = definePhrases(`
  (?<!(?:big|high|large|unlimited|including|include a) )budget, cheap(?:er|ly)?, inexpensive, affordable, low cost, shoestring, broke,
  backpack(?:er|ers|ing), students?, free (?:things|stuff|sights|activities|attractions|places|museums|entry), for free,
  (?:too|less|nothing|not) (?:expensive|pricey), (?:little|no|not much|save|dont have much) money`);

export const LESSER_SIGHTS_PHRASES = definePhrases(`
  hidden gems, off the beaten (?:path|track), lesser known, (?:non|less|not|nothing|nothing too) touristy,
  (?:done|seen|skip|avoid)(?: all)? the (?:touristy|tourist|main|big|top|usual|classic) (?:stuff|things|sights|spots|attractions)`);

export const NEED_PHRASES: PhraseTable<TravelerNeed> = [
  [
    'wheelchair',
    definePhrases(`wheel ?chairs?, accessible, step free, (?:limited|reduced|low) mobility, mobility (?:issues|problems|scooter),
    (?:no|avoid|without|cant (?:do|climb|manage)) (?:stairs|steps), crutches`),
  ],
  ['vegetarian', definePhrases('vegetarians?, veggie, (?:no|dont eat|without) meat')],
  ['vegan', definePhrases('vegans?, plant based')],
  ['halal', definePhrases('halal')],
  ['kosher', definePhrases('kosher')],
  ['glutenFree', definePhrases('(?:no |without |cant eat )?gluten, co?eliacs?')],
  ['foodAllergy', definePhrases('allerg(?:y|ies|ic), lactose, dairy free')],
];

export const PARTY_TOTAL_PHRASES = definePhrases(`
  (?:family|group|party) of ([0-9]+), ([0-9]+) (?:of us|people|persons|guests|travell?ers|pax|ppl),
  (?:we are|were|we will be|well be) ([0-9]+)(?! (?:days?|nights?|adults?))`);
export const ADULT_COUNT_PHRASES = definePhrases(
  '([0-9]+) adults?, (?<!(?:with|and) (?:my )?)([0-9]+) (?:friends|students)',
);
export const COMPANION_COUNT_PHRASES = definePhrases(
  '(?:with|and) (?:my )?([0-9]+) (?:friends?|colleagues|others|mates)',
);
export const CHILD_COUNT_PHRASES = definePhrases(
  '([0-9]+) (?:young |small |little )?(?:kids?|child(?:ren)?|toddlers?|teens?|teenagers?)',
);

export const ADULT_COUNT_BY_PHRASE: PhraseTable<number> = [
  [3, definePhrases('my (?:elderly )?parents')],
  [
    2,
    definePhrases(
      'my (?:wife|husband|partner|girlfriend|boyfriend|gf|bf|friend|mom|mum|mother|dad|father|sister|brother), couple, honeymoon',
    ),
  ],
  [1, definePhrases('solo, alone, by myself, on my own, just me')],
];

/** What follows is a place that the traveler insists on. */
export const MUST_SEE_CUES = definePhrases(`
  (?:must see|must visit|must do|(?:have|want|need|like|love) to see|include|including|miss|add|(?:eat|lunch|dinner|stop) at)(?: the)?`);
