/**
 * Much-visited regions and islands, which the gazetteer lacks, with the towns to stay in. `names`
 * are in the form of `normalizeText`. Each of `towns` resolves to exactly one area.
 */
export const TRAVEL_REGIONS = [
  {
    names: ['europe', 'europa'],
    towns: ['Paris', 'Rome', 'Barcelona', 'London', 'Amsterdam', 'Lisbon'],
  },
  { names: ['asia'], towns: ['Tokyo', 'Kyoto', 'Seoul', 'Bangkok', 'Singapore'] },
  {
    names: ['southeast asia', 'south east asia', 'sudeste asiatico'],
    towns: ['Bangkok', 'Singapore'],
  },
  { names: ['africa'], towns: ['Cape Town', 'Marrakesh'] },
  {
    names: ['south america', 'sudamerica', 'america do sul'],
    towns: ['Rio de Janeiro', 'Buenos Aires, Argentina', 'Cusco, Peru'],
  },
  {
    names: ['scandinavia', 'escandinavia'],
    towns: ['Copenhagen, Denmark', 'Stockholm, Sweden', 'Oslo, Norway'],
  },
  { names: ['scotland', 'escocia'], towns: ['Edinburgh, UK', 'Glasgow, UK', 'Inverness, UK'] },
  { names: ['wales', 'gales'], towns: ['Cardiff, UK'] },
  { names: ['northern ireland'], towns: ['Belfast, UK'] },
  { names: ['algarve'], towns: ['Faro, Portugal', 'Lagos, Portugal'] },
  { names: ['azores', 'acores'], towns: ['Ponta Delgada, Portugal'] },
  { names: ['douro', 'douro valley'], towns: ['Porto'] },
  {
    names: ['andalusia', 'andalucia', 'andaluzia'],
    towns: ['Seville, Spain', 'Granada, Spain', 'Málaga, Spain'],
  },
  { names: ['catalonia', 'cataluna', 'catalunha'], towns: ['Barcelona', 'Girona, Spain'] },
  { names: ['basque country', 'pais vasco'], towns: ['Bilbao, Spain'] },
  { names: ['mallorca', 'majorca', 'maiorca'], towns: ['Palma, Spain'] },
  {
    names: ['canary islands', 'canaries', 'canarias'],
    towns: ['Las Palmas de Gran Canaria, Spain', 'Santa Cruz de Tenerife, Spain'],
  },
  { names: ['tenerife'], towns: ['Santa Cruz de Tenerife, Spain'] },
  {
    names: ['provence', 'provenza', 'provenca'],
    towns: ['Avignon, France', 'Aix-en-Provence, France', 'Marseille, France'],
  },
  {
    names: ['french riviera', 'cote d azur', 'cote dazur', 'costa azul'],
    towns: ['Nice, France', 'Cannes, France'],
  },
  { names: ['normandy', 'normandia'], towns: ['Rouen, France', 'Bayeux, France'] },
  { names: ['tuscany', 'toscana'], towns: ['Florence', 'Siena, Italy', 'Pisa, Italy'] },
  {
    names: ['amalfi coast', 'costa amalfitana'],
    towns: ['Amalfi, Italy', 'Positano, Italy', 'Sorrento, Italy'],
  },
  { names: ['sicily', 'sicilia'], towns: ['Palermo, Italy', 'Catania, Italy'] },
  { names: ['sardinia', 'cerdena', 'sardenha'], towns: ['Cagliari, Italy', 'Alghero, Italy'] },
  { names: ['bavaria', 'baviera'], towns: ['Munich, Germany'] },
  { names: ['crete', 'creta'], towns: ['Chania, Greece', 'Heraklion, Greece'] },
  { names: ['santorini'], towns: ['Firá, Greece'] },
  { names: ['cappadocia', 'capadocia'], towns: ['Göreme, Turkey'] },
  { names: ['bali'], towns: ['Ubud, Indonesia', 'Denpasar, Indonesia'] },
  { names: ['goa'], towns: ['Panaji, India'] },
  { names: ['kerala'], towns: ['Kochi, India'] },
  { names: ['rajasthan'], towns: ['Jaipur, India', 'Jodhpur, India'] },
  { names: ['hokkaido'], towns: ['Sapporo, Japan'] },
  {
    names: ['california'],
    towns: ['San Francisco', 'Yosemite', 'Los Angeles, CA', 'San Diego, CA'],
  },
  { names: ['bay area'], towns: ['San Francisco'] },
  { names: ['florida'], towns: ['Miami, FL', 'Orlando, FL'] },
  { names: ['hawaii', 'hawai', 'havai'], towns: ['Honolulu, HI', 'Hilo, HI'] },
  { names: ['texas'], towns: ['Austin, TX', 'San Antonio, TX', 'Houston, TX'] },
  { names: ['washington state'], towns: ['Seattle, WA', 'Spokane, WA'] },
  { names: ['canadian rockies'], towns: ['Banff'] },
  { names: ['yucatan'], towns: ['Mérida, Mexico', 'Tulum, Mexico'] },
  { names: ['patagonia'], towns: ['El Calafate, Argentina', 'Puerto Natales, Chile'] },
  { names: ['tasmania'], towns: ['Hobart, Australia'] },
];

export function findRegionTowns(normalizedName: string): string[] | undefined {
  const name = normalizedName.replace(/^the /, '');
  return TRAVEL_REGIONS.find(({ names }) => names.includes(name))?.towns;
}
