/** Names and licence titles are not translated. */
export const ATTRIBUTIONS = [
  { name: 'Unicode CLDR', notice: '© Unicode, Inc. · Unicode License v3' },
  { name: 'GeoNames', notice: 'geonames.org · CC BY 4.0' },
  { name: 'Inter', notice: '© The Inter Project Authors · SIL OFL 1.1' },
  { name: 'Lucide', notice: '© Lucide Contributors · ISC' },
  { name: 'PaddleOCR', notice: '© PaddlePaddle Authors · Apache 2.0' },
  { name: 'PocketSphinx', notice: '© Carnegie Mellon University · BSD' },
  {
    name: 'React Native, Expo, React Navigation, WatermelonDB, ArkType, i18next, Luxon, decimal.js, Fraction.js',
    notice: 'MIT',
  },
];
