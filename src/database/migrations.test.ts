import { migrations } from './migrations';
import { schema } from './schema';

test('migrations cover every schema version', () => {
  expect(migrations).toMatchObject({ minVersion: 1, maxVersion: schema.version });
});
