/** The catalog's destinations whose names differ from the English ones, by language. */
const LOCAL_NAMES_BY_CITY = new Map<string, Partial<Record<string, string>>>([
  ['Amsterdam', { es: 'Ámsterdam', pt: 'Amsterdã' }],
  ['Athens', { es: 'Atenas', pt: 'Atenas' }],
  ['Berlin', { es: 'Berlín', pt: 'Berlim' }],
  ['Cape Town', { es: 'Ciudad del Cabo', pt: 'Cidade do Cabo' }],
  ['Florence', { es: 'Florencia', pt: 'Florença' }],
  ['Istanbul', { es: 'Estambul', pt: 'Istambul' }],
  ['Kyoto', { es: 'Kioto', pt: 'Quioto' }],
  ['Lisbon', { es: 'Lisboa', pt: 'Lisboa' }],
  ['London', { es: 'Londres', pt: 'Londres' }],
  ['Madrid', { pt: 'Madri' }],
  ['Marrakesh', { es: 'Marrakech', pt: 'Marrakech' }],
  ['Mexico City', { es: 'Ciudad de México', pt: 'Cidade do México' }],
  ['New York', { es: 'Nueva York', pt: 'Nova York' }],
  ['Paris', { es: 'París' }],
  ['Porto', { es: 'Oporto' }],
  ['Prague', { es: 'Praga', pt: 'Praga' }],
  ['Rio de Janeiro', { es: 'Río de Janeiro' }],
  ['Rome', { es: 'Roma', pt: 'Roma' }],
  ['San Francisco', { pt: 'São Francisco' }],
  ['Seoul', { es: 'Seúl', pt: 'Seul' }],
  ['Singapore', { es: 'Singapur', pt: 'Singapura' }],
  ['Sydney', { es: 'Sídney' }],
  ['Tokyo', { es: 'Tokio', pt: 'Tóquio' }],
  ['Vienna', { es: 'Viena', pt: 'Viena' }],
]);

/** These names take an article, which contracts with "em". */
const PORTUGUESE_PREPOSITION_BY_CITY = new Map([
  ['Cape Town', 'na'],
  ['Madeira', 'na'],
  ['Mexico City', 'na'],
  ['Porto', 'no'],
  ['Rio de Janeiro', 'no'],
]);

/** `name` is the English name. Locale files apply this as `{{name, city}}`. */
export function formatCityName(name: string, language = 'en'): string {
  return LOCAL_NAMES_BY_CITY.get(name)?.[language] ?? name;
}

/** "em Lisboa", "no Porto". Portuguese locale files apply this as `{{name, inCity}}`. */
function formatPortugueseLocative(name: string): string {
  return `${PORTUGUESE_PREPOSITION_BY_CITY.get(name) ?? 'em'} ${formatCityName(name, 'pt')}`;
}

function createFormat(formatName: (name: string, language?: string) => string) {
  return (value: string | string[], language?: string): string => {
    if (typeof value === 'string') return formatName(value, language);
    // Only the API passes lists: Hermes has no Intl.ListFormat.
    return new Intl.ListFormat(language).format(value.map((name) => formatName(name, language)));
  };
}

/** The i18next formats for a city name or a list of them, by format name. */
export const CITY_FORMATS = {
  city: createFormat(formatCityName),
  inCity: createFormat(formatPortugueseLocative),
};
