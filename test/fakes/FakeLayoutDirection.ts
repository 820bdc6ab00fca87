import type { LayoutDirection } from '../../src/services/LayoutDirection';

export class FakeLayoutDirection implements LayoutDirection {
  direction: 'ltr' | 'rtl' = 'ltr';
  private reloadListeners = new Set<() => void>();

  isRightToLeft = () => this.direction === 'rtl';

  reloadWithDirection = async (isRightToLeft: boolean) => {
    this.direction = isRightToLeft ? 'rtl' : 'ltr';
    this.reloadListeners.forEach((listener) => listener());
  };

  addReloadListener = (listener: () => void) => {
    this.reloadListeners.add(listener);
    return () => this.reloadListeners.delete(listener);
  };
}
