/** Keeps the app's content out of the app switcher. */
export interface ScreenPrivacy {
  enable(): Promise<void>;
  disable(): Promise<void>;
}
