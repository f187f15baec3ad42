import { DEMO_AUTHORS, type DemoAuthor } from './demoAuthors.ts';

export interface DemoPost {
  author: DemoAuthor;
  /** The name of a catalog destination. */
  city: string;
  ageHours: number;
  text: string;
  /** The slug of a place, or a route with the slugs of each day. */
  subject: string | { title: string; days: string[][] };
  likeCount: number;
  /** Oldest first. */
  comments?: [author: DemoAuthor, text: string][];
}

const { ines, haruka, matteo, ravi, freya, ximena, tunde, chloe } = DEMO_AUTHORS;

// The texts are model-written.
export const DEMO_POSTS: DemoPost[] = [
  {
    author: ines,
    city: 'Lisbon',
    ageHours: 2,
    text: "The walk I give friends on their first morning. Start at the top and it's all downhill.",
    subject: {
      title: 'Alfama downhill',
      days: [
        [
          'senhora-do-monte-viewpoint',
          'sao-vicente-de-fora',
          'santa-luzia-viewpoint',
          'lisbon-cathedral',
          'praca-do-comercio',
        ],
      ],
    },
    likeCount: 7,
    comments: [
      [freya, 'Did this yesterday with my parents. Their knees thank you.'],
      [tunde, 'Would it work with a pushchair?'],
      [ines, 'Yes, if you follow the tram line and skip the stairways. Expect cobbles!'],
    ],
  },
  {
    author: ravi,
    city: 'Lisbon',
    ageHours: 5,
    text: 'The long queue is for takeaway. Walk past it to the tiled rooms at the back: the tarts arrive still warm.',
    subject: 'pasteis-de-belem',
    likeCount: 6,
    comments: [[chloe, 'Saved us half an hour. Order two each, trust me.']],
  },
  {
    author: haruka,
    city: 'Kyoto',
    ageHours: 9,
    text: 'Two mornings on the east side. Be at the first temple when it opens and the lanes are yours.',
    subject: {
      title: 'Quiet Higashiyama',
      days: [
        ['kiyomizu-dera', 'yasaka-pagoda', 'yasaka-shrine', 'kennin-ji'],
        ['ginkaku-ji', 'philosophers-path', 'eikan-do', 'nanzen-ji'],
      ],
    },
    likeCount: 7,
    comments: [[ravi, 'We had the veranda almost to ourselves. Worth the alarm.']],
  },
  {
    author: matteo,
    city: 'Rome',
    ageHours: 26,
    text: 'My Saturday lunch. Get a braised beef sandwich, then eat it in the little square in the middle. Go before two.',
    subject: 'testaccio-market',
    likeCount: 5,
  },
  {
    author: freya,
    city: 'Porto',
    ageHours: 31,
    text: 'Tiles first, then cross on the upper deck an hour before sunset. Bring a layer: the bridge is windy.',
    subject: {
      title: 'Tiles to sunset',
      days: [['chapel-of-souls', 'carmo-church', 'sao-bento-station', 'jardim-do-morro']],
    },
    likeCount: 4,
  },
  {
    author: ines,
    city: 'Lisbon',
    ageHours: 50,
    text: 'Where I hide in August: ferns, ponds and shade, and hardly anyone knows it is there.',
    subject: 'estufa-fria',
    likeCount: 5,
  },
  {
    author: ximena,
    city: 'Mexico City',
    ageHours: 58,
    text: 'Book the Blue House weeks ahead, then leave the rest of the day loose. Tostadas at the market are lunch.',
    subject: {
      title: 'A slow day in Coyoacán',
      days: [
        ['trotsky-house-museum', 'frida-kahlo-museum', 'coyoacan-market', 'jardin-centenario'],
      ],
    },
    likeCount: 6,
  },
  {
    author: tunde,
    city: 'Lisbon',
    ageHours: 75,
    text: 'Flat the whole way, which matters with a four-year-old. The golden coaches were the surprise hit.',
    subject: {
      title: 'Belém with kids',
      days: [
        [
          'national-coach-museum',
          'jeronimos-monastery',
          'monument-to-the-discoveries',
          'belem-tower',
        ],
      ],
    },
    likeCount: 3,
  },
  {
    author: haruka,
    city: 'Kyoto',
    ageHours: 98,
    text: 'Most people turn back after twenty minutes. Keep climbing to the crossroads for the view and the quiet.',
    subject: 'fushimi-inari-shrine',
    likeCount: 6,
  },
  {
    author: chloe,
    city: 'Lisbon',
    ageHours: 104,
    text: 'Skip the queue for the lift and walk up through Chiado. The roofless nave is best late in the afternoon.',
    subject: 'carmo-convent',
    likeCount: 2,
  },
  {
    author: matteo,
    city: 'Rome',
    ageHours: 125,
    text: 'Do this at seven in the morning, while the fountains have no audience. Coffee comes at the end.',
    subject: {
      title: 'Rome before breakfast',
      days: [['spanish-steps', 'trevi-fountain', 'piazza-navona', 'sant-eustachio-il-caffe']],
    },
    likeCount: 5,
  },
  {
    author: freya,
    city: 'Lisbon',
    ageHours: 150,
    text: 'Smaller and calmer than the market by the river, and tram 28 ends a few streets away.',
    subject: 'campo-de-ourique-market',
    likeCount: 3,
  },
  {
    author: ravi,
    city: 'Lisbon',
    ageHours: 170,
    text: 'Leave an hour for the garden. We came for the Lalique room and stayed for the ducks.',
    subject: 'gulbenkian-museum',
    likeCount: 2,
  },
  {
    author: ines,
    city: 'Lisbon',
    ageHours: 220,
    text: 'The door looks like nothing. Go up the stairs anyway: there is a Moorish courtyard inside.',
    subject: 'casa-do-alentejo',
    likeCount: 4,
  },
];
