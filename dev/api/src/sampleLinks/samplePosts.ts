import type { PostAccessError } from '@wayfinch/backend/src/clients/linkMetadataClient.ts';

export interface SamplePost {
  url: string;
  description: string;
  title?: string;
  caption?: string;
  /** Drawn on the cover, from which the import reads it back. */
  coverText?: string;
  errorCode?: PostAccessError['code'];
}

/** The ids and handles are invented, and the captions are model-written. */
export const SAMPLE_POSTS = {
  tiktok: {
    url: 'https://www.tiktok.com/@wayfinch.sample/video/1001',
    description: 'TikTok: four places in Lisbon',
    caption:
      "Lisbon spots I'd go back to\nCoffee at A Brasileira, then sunset at Miradouro da Senhora " +
      'do Monte 🌅 Our flat was near Praça do Comércio. #castelodesaojorge #lisbon #portugal',
    coverText: 'LISBON\nin one day',
  },
  instagram: {
    url: 'https://www.instagram.com/reel/SampleRome/',
    description: 'Instagram: Rome, with one unknown name',
    caption:
      'Eating my way through Rome 🍝\n📍 Da Enzo al 29\n📍 Testaccio Market\n' +
      '📍 Osteria della Zia Pina\nGelato from @giolitti_roma #rome #foodie',
    coverText: 'Start at the\nTrevi Fountain',
  },
  youtube: {
    url: 'https://youtu.be/SampleTokyo',
    description: 'YouTube: seven places in Tokyo',
    title: '48 hours in Tokyo: the first-timer route',
    caption:
      '0:45 Senso-ji\n3:10 Ueno Park\n6:20 Tsukiji Outer Market\n9:05 teamLab Planets\n' +
      '12:30 Meiji Shrine\n15:00 Shibuya Sky\n18:40 Omoide Yokocho',
  },
  noVenue: {
    url: 'https://www.tiktok.com/@wayfinch.sample/video/1002',
    description: 'Dishes, but no place',
    caption: 'Everything I ate in Lisbon\nPastel de nata, bifana and grilled sardines #foodtok',
  },
  private: {
    url: 'https://www.tiktok.com/@wayfinch.sample/video/1003',
    description: 'A private post',
    errorCode: 'POST_UNAVAILABLE',
  },
  blocked: {
    url: 'https://www.instagram.com/p/SampleBlocked/',
    description: 'A post behind a login',
    errorCode: 'POST_BLOCKED',
  },
} satisfies Record<string, SamplePost>;
