import type { Haptics } from '../../src/services/Haptics';

export class FakeHaptics implements Haptics {
  keyPressCount = 0;

  playKeyPress = () => {
    this.keyPressCount += 1;
  };
}
