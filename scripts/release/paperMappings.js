// The import table for Paper's Babel plugin. Paper's own table omits the themes,
// and one import that the table lacks puts the whole library in the bundle.
const defaultTable = require('react-native-paper/lib/mappings.json');

const THEMES_PATH = 'lib/module/styles/themes';

module.exports = {
  ...defaultTable,
  mappings: {
    ...defaultTable.mappings,
    MD3DarkTheme: {path: THEMES_PATH, name: 'MD3DarkTheme'},
    MD3LightTheme: {path: THEMES_PATH, name: 'MD3LightTheme'},
  },
};
