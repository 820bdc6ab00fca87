import type { OnlineServices } from '../../src/services/groups/OnlineServices';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { FakeCamera } from '../../test/fakes/FakeCamera';
import { FakeGallery } from '../../test/fakes/FakeGallery';
import { createSampleReceipt } from '../stand-ins/createSampleReceipt';

export function createOnlineStandIns(_fakes: FakeServices): Partial<OnlineServices> {
  const camera = new FakeCamera(createSampleReceipt().photo);
  return {
    loadCamera: () => camera,
    gallery: new FakeGallery(camera.photo),
  };
}
