import type { Gallery } from '../../src/services/Gallery';
import type { Photo } from '../../src/services/Photo';

export class FakeGallery implements Gallery {
  /** A null `photo` stands for a user who cancels. */
  constructor(public photo: Photo | null = { base64: 'gallery', width: 1500, height: 2000 }) {}

  pickPhoto = async () => this.photo;
}
