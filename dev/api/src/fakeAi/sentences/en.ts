const listFormat = new Intl.ListFormat('en');
const PRICE_LEVEL_WORDS = ['free', 'inexpensive', 'mid-priced', 'on the expensive side'];

/** The words for the abbreviations of OSM `opening_hours`. */
const OPENING_HOURS_WORDS: Record<string, string> = {
  Mo: 'Monday',
  Tu: 'Tuesday',
  We: 'Wednesday',
  Th: 'Thursday',
  Fr: 'Friday',
  Sa: 'Saturday',
  Su: 'Sunday',
  PH: 'public holidays',
  off: 'closed',
  '-': ' to ',
  ',': ', ',
};

/** The frames around the catalog's facts. The fake has no other text of its own. */
export const en = {
  whichDestination: 'Which destination are you asking about?',
  destinationExamples: ['Lisbon', 'Rome', 'Kyoto'],
  whichStop: 'Which stop do you mean?',
  whichChange: "I didn't catch what to change. Name a stop or a day, or try one of these.",
  changeExamples: ['Make day 1 lighter', 'More food', 'Add a day'],
  tripTo: (answer: string) => `A trip to ${answer}`,
  tripLength: (answer: string) => `${answer} days`,
  greeting:
    "Hi! Tell me where you're going, for how long and what you love, and I'll plan the days.",
  thanks: "Glad to help. Tell me if you'd like anything changed.",
  noGeneralAnswer:
    "I can't answer that: I only know what's in my destination guides. Name a city and I can plan your days, or tell you what to see, when to go, what to eat and how to get around.",
  noGuide: (names: string[]) =>
    `I have no guide to ${listFormat.format(names)} yet, so I can't answer that.`,
  limitedCoverage: (names: string[]) => `I can only speak for ${listFormat.format(names)}.`,
  noPlacesNearby: "I don't know any places near you yet.",
  notInGuide: (names: string[]) =>
    `I can't answer that from what I know about ${listFormat.format(names)}. I can tell you what to see, when to go, where to stay, what to eat and how to get around, or about money and safety.`,
  /** Introduces a text of the catalog, which is in English. */
  catalogText: (text: string) => text,
  noMatchingPlaces: (name: string) => `I know no place of that kind in ${name}.`,
  places: (name: string, placeNames: string[]) =>
    `In ${name}, I'd start with ${listFormat.format(placeNames)}.`,
  day: (dayNumber: number, placeNames: string[]) =>
    `Day ${dayNumber} has ${listFormat.format(placeNames)}.`,
  stopDay: (name: string, dayNumber: number) => `${name} is on day ${dayNumber}.`,
  openMeal: (dayNumber: number) => `Day ${dayNumber} has no place for that meal: it's up to you.`,
  bookings: (names: string[]) => `It's best to book ${listFormat.format(names)} ahead.`,
  noBookings: 'I know of no stop here that needs booking ahead.',
  hours: (name: string, hours: string) => `${name} is usually open ${hours}.`,
  alwaysOpen: 'at all hours',
  unknownFact: (name: string) => `I don't know that about ${name}.`,
  price: (name: string, priceLevel: number) => `${name} is ${PRICE_LEVEL_WORDS[priceLevel]}.`,
  duration: (name: string, minutes: number) => `Allow about ${minutes} minutes for ${name}.`,
  reservation: (name: string, isRecommended: boolean) =>
    isRecommended ? `It's best to book ${name} ahead.` : `You don't usually need to book ${name}.`,
  children: (name: string, isSuitable: boolean) =>
    isSuitable ? `${name} is good with children.` : `${name} isn't the best choice with children.`,
  openingHoursWords: OPENING_HOURS_WORDS,
};

export type Sentences = typeof en;
