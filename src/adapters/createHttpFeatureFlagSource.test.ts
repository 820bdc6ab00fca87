import { createHttpFeatureFlagSource } from './createHttpFeatureFlagSource';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['accepts a reply with only some flags', { ads_enabled: false }, { ads_enabled: false }],
  ['ignores a reply with a mistyped flag', { ads_enabled: 'false' }, null],
])('%s', async (_name, reply, expected) => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(reply));

  const overrides = await createHttpFeatureFlagSource('https://backend.test').fetchOverrides();

  expect(overrides).toEqual(expected);
});
