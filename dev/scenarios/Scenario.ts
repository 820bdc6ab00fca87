import type { Services } from '../../src/services/Services';
import type { FakeServices } from '../../test/fakes/createFakeServices';

export interface Preview {
  /** What `App` receives: the fakes, with a browser stand-in in place of some. */
  services: Services;
  fakes: FakeServices;
}

/** Stores sample data, or changes a service, before the app starts. */
export type Scenario = (preview: Preview) => void | Promise<void>;
