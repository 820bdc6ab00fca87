export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  addListener: (listener: (state: LifecycleState) => void) => () => void;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
}
