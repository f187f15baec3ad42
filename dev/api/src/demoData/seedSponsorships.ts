import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { replaceSponsoredItems } from '@wayfinch/backend/src/services/sponsorship/sponsorship.service.ts';
import type { SponsorshipFile } from '@wayfinch/backend/src/sponsorship/sponsorshipFile.schema.ts';

const STAY_QUERY =
  'city={destination}&area={district}&from={checkIn}&to={checkOut}&guests={guests}';

// Every company below is invented.
export const SAMPLE_PARTNERS: Omit<SponsorshipFile['partners'][number], 'urlTemplate'>[] = [
  { id: 'sample-roostly', name: 'Roostly', accommodationType: 'hotel' },
  { id: 'sample-keyleaf', name: 'Keyleaf', accommodationType: 'apartment' },
  { id: 'sample-bunkside', name: 'Bunkside', accommodationType: 'hostel' },
];

export const SAMPLE_ADS: Omit<SponsorshipFile['ads'][number], 'url'>[] = [
  {
    id: 'sample-tagus-sail',
    advertiserName: 'Vela Lenta',
    title: 'Sunset sail on the Tagus',
    destinationId: 'lisbon',
    illustration: 'maritimeMuseum',
  },
  {
    id: 'sample-nata-class',
    advertiserName: 'Forno Aberto',
    title: 'Bake your own pastéis de nata',
    destinationId: 'lisbon',
    category: 'food',
    illustration: 'bakery',
  },
  {
    id: 'sample-pasta-class',
    advertiserName: 'Farina Viva',
    title: 'Roll fresh pasta in Trastevere',
    destinationId: 'rome',
    illustration: 'pasta',
  },
  {
    id: 'sample-tea-ceremony',
    advertiserName: 'Koke-an',
    title: 'Tea ceremony in a Gion townhouse',
    destinationId: 'kyoto',
    illustration: 'teaHouse',
  },
  {
    id: 'sample-rail',
    advertiserName: 'Railwren',
    title: 'One app for train tickets abroad',
    illustration: 'station',
  },
  {
    id: 'sample-museum-pass',
    advertiserName: 'Doorlark',
    title: 'Museum tickets without the queue',
  },
];

/** Leaves the tables alone once they hold items from `npm run admin -- load-sponsors`. */
export async function seedSponsorships({ database, config }: Dependencies): Promise<void> {
  const storedItems = await database
    .selectFrom('partners')
    .select('id')
    .union(database.selectFrom('ads').select('id'))
    .execute();
  if (storedItems.some((item) => !item.id.startsWith('sample-'))) return;

  const pageUrl = `${config.publicUrl}/dev/partners`;
  await replaceSponsoredItems(database, {
    partners: SAMPLE_PARTNERS.map((partner) => ({
      ...partner,
      urlTemplate: `${pageUrl}/${partner.id}?${STAY_QUERY}`,
    })),
    ads: SAMPLE_ADS.map((ad) => ({ ...ad, url: `${pageUrl}/${ad.id}` })),
  });
}
