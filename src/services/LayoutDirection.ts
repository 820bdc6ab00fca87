export interface LayoutDirection {
  /** Returns the direction that the app was started in. */
  isRightToLeft: () => boolean;
  /** Stores the direction and reloads the app. */
  reloadWithDirection: (isRightToLeft: boolean) => Promise<void>;
}
