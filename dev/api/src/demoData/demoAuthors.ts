import type { HostProfile } from '@wayfinch/common';
import { TEST_LOGINS } from '../testLogins.ts';

export interface DemoAuthor {
  email: string;
  displayName: string;
  homeCity: string;
  host?: HostProfile;
}

function createAuthor(displayName: string, homeCity: string): DemoAuthor {
  return { email: `${displayName.toLowerCase()}@example.com`, displayName, homeCity };
}

// Every person below is invented.
export const DEMO_AUTHORS = {
  ines: {
    ...TEST_LOGINS.host,
    homeCity: 'Lisbon',
    host: {
      city: 'Lisbon',
      bio: 'Born in Graça and still living on the same hill. I know which streets go down, and where the tarts are still warm.',
      languages: ['pt', 'en', 'es'],
    },
  },
  haruka: {
    ...createAuthor('Haruka', 'Kyoto'),
    host: {
      city: 'Kyoto',
      bio: 'I look after a temple garden in Higashiyama. Ask me where to be at seven in the morning.',
      languages: ['ja', 'en'],
    },
  },
  matteo: {
    ...createAuthor('Matteo', 'Rome'),
    host: {
      city: 'Rome',
      bio: 'A history teacher from Testaccio who plans every walk around lunch.',
      languages: ['it', 'en', 'fr'],
    },
  },
  ravi: createAuthor('Ravi', 'Pune'),
  freya: createAuthor('Freya', 'Bergen'),
  ximena: createAuthor('Ximena', 'Puebla'),
  tunde: createAuthor('Tunde', 'Manchester'),
  chloe: createAuthor('Chloe', 'Melbourne'),
} satisfies Record<string, DemoAuthor>;
