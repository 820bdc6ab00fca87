import type { AppLifecycle, LifecycleState } from '../../src/services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  systemSettingsOpenCount = 0;
  private listeners = new Set<(state: LifecycleState) => void>();

  addListener = (listener: (state: LifecycleState) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  openSystemSettings = async () => {
    this.systemSettingsOpenCount += 1;
  };

  emitState(state: LifecycleState): void {
    [...this.listeners].forEach((listener) => listener(state));
  }
}
