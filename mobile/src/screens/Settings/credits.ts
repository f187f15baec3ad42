/** A null `licence` means public domain. */
export const CREDIT_GROUPS = [
  {
    key: 'data',
    credits: [
      {
        key: 'geoNames',
        name: 'GeoNames',
        licence: 'CC BY 4.0',
        url: 'https://www.geonames.org/about.html',
      },
      {
        key: 'openStreetMap',
        name: '© OpenStreetMap contributors',
        licence: 'ODbL',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        key: 'wikidata',
        name: 'Wikidata',
        licence: 'CC0',
        url: 'https://www.wikidata.org/wiki/Wikidata:Licensing',
      },
      {
        key: 'naturalEarth',
        name: 'Natural Earth',
        licence: null,
        url: 'https://www.naturalearthdata.com/about/terms-of-use/',
      },
    ],
  },
  {
    key: 'design',
    credits: [
      {
        key: 'fluentEmoji',
        name: 'Fluent Emoji © Microsoft',
        licence: 'MIT',
        url: 'https://github.com/microsoft/fluentui-emoji',
      },
      {
        key: 'circleFlags',
        name: 'circle-flags © HatScripts',
        licence: 'MIT',
        url: 'https://github.com/HatScripts/circle-flags',
      },
      {
        key: 'ionicons',
        name: 'Ionicons © Ionic',
        licence: 'MIT',
        url: 'https://github.com/ionic-team/ionicons',
      },
      { key: 'inter', name: 'Inter', licence: 'OFL 1.1', url: 'https://github.com/rsms/inter' },
      {
        key: 'cldr',
        name: 'CLDR © Unicode',
        licence: 'Unicode 3.0',
        url: 'https://www.unicode.org/license.txt',
      },
    ],
  },
] as const;
