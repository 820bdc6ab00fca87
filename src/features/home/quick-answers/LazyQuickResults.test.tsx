import { renderApp } from '../../../../test/renderApp';
import { enterText } from '../../../../test/userActions';

const TABLE_PATHS = {
  units: require.resolve('../../../domain/units/unitTables'),
  words: require.resolve('../../../domain/cldr/spellout-rules/en.json'),
  zones: require.resolve('../../../domain/cldr/zoneRows'),
};

const listLoadedTables = () =>
  Object.keys(TABLE_PATHS).filter((name) => TABLE_PATHS[name] in require.cache);

// The tests of one file share a module registry, so this file holds only this test.
test('evaluates each table only once the user’s typing calls for it', async () => {
  await renderApp();
  const atLaunch = listLoadedTables();
  await enterText('Calculate or search', '5 pounds');
  const afterQuantity = listLoadedTables();
  await enterText('Calculate or search', '3pm London');
  const afterTime = listLoadedTables();

  expect({ atLaunch, afterQuantity, afterTime }).toEqual({
    atLaunch: [],
    afterQuantity: ['units', 'words'],
    afterTime: ['units', 'words', 'zones'],
  });
});
