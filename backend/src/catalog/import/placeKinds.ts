import { normalizeText, type Interest, type PlaceCategory, type PlaceType } from '@wayfinch/common';

/** What an import assumes about every place of one kind. */
export interface PlaceKind {
  category: PlaceCategory;
  type: PlaceType;
  interests: Interest[];
  durationMinutes: number;
}

type KindRow = [type: PlaceType, durationMinutes: number, interests: Interest[], keywords: string];

/** The first match wins, so specific kinds come first. */
const KIND_ROWS: [PlaceCategory, KindRow[]][] = [
  [
    'museum',
    [
      ['aquarium', 90, ['museums', 'nature'], 'aquarium|oceanarium'],
      ['modernArtMuseum', 90, ['museums', 'art'], 'modern art|contemporary art'],
      ['artMuseum', 90, ['museums', 'art'], 'arts? museum|museum of (fine )?art|gallery'],
      ['naturalHistoryMuseum', 90, ['museums', 'science'], 'natural history|nature museum'],
      ['scienceMuseum', 90, ['museums', 'science'], '(science|technology) museum|planetarium'],
      ['maritimeMuseum', 75, ['museums', 'history'], '(maritime|naval) museum|museum ship'],
      ['transportMuseum', 75, ['museums'], '(railway|transport|aviation) museum'],
      ['houseMuseum', 45, ['museums', 'history'], '(house|biographical|person) museum'],
      ['historyMuseum', 75, ['museums', 'history'], '(history|archaeological|military) museum'],
      ['museum', 75, ['museums'], 'museum'],
    ],
  ],
  [
    'viewpoint',
    [
      ['cableCar', 45, ['views'], 'cable car|gondola'],
      ['viewpoint', 25, ['views'], 'viewpoint|lookout|observation (deck|tower)'],
    ],
  ],
  [
    'food',
    [
      ['market', 60, ['food', 'shopping'], 'market|marketplace|food court'],
      ['cafe', 30, ['food'], 'cafe|coffeehouse'],
      ['bakery', 20, ['food'], 'bakery|pastry'],
      ['dessert', 20, ['food'], 'ice cream|confectionery'],
      ['pub', 60, ['food', 'nightlife'], 'pub|bar|biergarten'],
      ['restaurant', 75, ['food'], 'restaurant|food'],
    ],
  ],
  [
    'nature',
    [
      ['zoo', 150, ['nature'], 'zoo|zoological|safari park|wildlife park'],
      ['amusementPark', 180, [], '(amusement|theme|water) park|ferris wheel|leisure'],
      ['waterfall', 45, ['nature'], 'waterfall|falls'],
      ['cave', 60, ['nature'], 'cave|cavern|grotto'],
      ['beach', 90, ['nature', 'beaches'], 'beach|cove'],
      ['baths', 60, ['nature'], '(hot|thermal) spring|public bath'],
      ['lake', 60, ['nature'], 'lake|reservoir|lagoon|loch'],
      ['volcano', 180, ['nature', 'hiking'], '(strato)?volcano|volcanic|caldera|geyser'],
      ['mountain', 180, ['nature', 'hiking'], 'mountain|peak|glacier|ski (resort|area)'],
      ['trail', 120, ['nature', 'hiking'], 'trail|valley|canyon|gorge|wadi'],
      ['island', 120, ['nature'], 'island|islet|atoll'],
      ['waterfront', 45, ['nature'], 'waterfront|fjord|bay|river'],
      ['forest', 90, ['nature', 'hiking'], 'forest|wood'],
      ['garden', 45, ['nature'], 'garden|arboretum'],
      ['park', 60, ['nature'], 'park|nature|natural|protected area'],
    ],
  ],
  [
    'monument',
    [
      ['mosque', 30, ['religion', 'architecture'], 'mosque|muslim'],
      ['synagogue', 30, ['religion', 'history'], 'synagogue|worship jewish'],
      ['church', 30, ['religion', 'architecture'], 'church|cathedral|basilica|chapel|christian'],
      ['shrine', 30, ['religion'], 'shrine|shinto'],
      ['temple', 45, ['religion', 'architecture'], 'temple|pagoda|stupa|buddhist|hindu'],
      ['church', 45, ['religion', 'history'], 'abbey|monastery|convent|priory'],
      ['japaneseCastle', 75, ['history', 'architecture'], 'japanese castle'],
      ['palace', 60, ['history', 'architecture'], 'palace|palazzo|palais|chateau|manor'],
      ['castle', 60, ['history', 'architecture'], 'castle|fort|fortress|citadel'],
      ['cemetery', 45, ['history'], 'cemetery|catacomb|necropolis|ossuary|grave yard'],
      ['bridge', 20, ['architecture'], '(foot)?bridge|aqueduct|viaduct'],
      ['tower', 30, ['architecture'], 'tower|lighthouse|windmill|minaret'],
      ['fountain', 15, ['art'], 'fountain'],
      ['square', 20, ['architecture'], 'square|plaza|piazza'],
      ['ruins', 60, ['history'], 'ruin|ancient|archa?eological'],
      ['theater', 30, ['music', 'architecture'], 'theatre|theater|opera house'],
      ['library', 30, ['architecture'], 'library'],
      ['stadium', 60, ['architecture'], 'stadium|bullring'],
      ['monument', 30, ['religion'], 'sacred|place of worship'],
      [
        'monument',
        20,
        ['history'],
        'monument|memorial|statue|mausoleum|tomb|gate|structure|attraction',
      ],
    ],
  ],
];

const KINDS = KIND_ROWS.flatMap(([category, rows]) =>
  rows.map(([type, durationMinutes, interests, keywords]) => ({
    kind: { category, type, durationMinutes, interests },
    pattern: new RegExp(`\\b(${keywords})(e?s)?\\b`),
  })),
);

/** Returns the kind that a keyword in `text` names, within `category` when given. */
export function findPlaceKind(text: string, category?: PlaceCategory): PlaceKind | undefined {
  if (!text) return undefined;
  const normalizedText = normalizeText(text);
  return KINDS.find(
    ({ kind, pattern }) =>
      (!category || kind.category === category) && pattern.test(normalizedText),
  )?.kind;
}
