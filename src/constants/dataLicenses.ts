/** Credits for the data that the app uses. The package licences are generated. */
export const DATA_LICENSES = [
  {
    name: 'Open-Meteo',
    version: '',
    license: 'CC-BY-4.0',
    text: 'Weather data by Open-Meteo.com, under https://creativecommons.org/licenses/by/4.0/.',
  },
  {
    name: '@rapideditor/country-coder',
    version: '6.1.0',
    license: 'ISC',
    text: 'The outline of Japan. Copyright country-coder contributors, under https://opensource.org/license/isc.',
  },
  {
    name: 'Unicode CLDR',
    version: '',
    license: 'Unicode-3.0',
    text: 'The first day of the week by region. Copyright Unicode, Inc., under https://www.unicode.org/license.txt.',
  },
];
