import { mockImages } from '../../test/mockImageLibraries';
import { downscalePhoto } from './downscalePhoto';

test.each([
  ['limits the width of a landscape photo', { width: 4032, height: 3024 }, [[{ width: 2000 }]]],
  ['limits the height of a portrait photo', { width: 3024, height: 4032 }, [[{ height: 2000 }]]],
  ['does not enlarge a small photo', { width: 800, height: 600 }, []],
])('%s', async (_name, sourceSize, expectedCalls) => {
  mockImages.sourceSize = sourceSize;

  await downscalePhoto('file:///photo.heic');

  expect(mockImages.resize.mock.calls).toEqual(expectedCalls);
});

test('deletes only the file that it wrote', async () => {
  await downscalePhoto('file:///photo.heic');

  expect(mockImages.deletedUris).toEqual(['file:///cache/small.jpg']);
});
