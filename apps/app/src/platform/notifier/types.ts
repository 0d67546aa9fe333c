export interface Banner {
  id: string;
  title: string;
  body: string;
  /** The screen that opening it leads to. */
  path: string;
}

export interface Notifier {
  /** Asks only if the person has not decided yet. True when banners may be shown. */
  requestPermission(): Promise<boolean>;
  /** False when the system did not show it, and the app should. */
  show(banner: Banner): Promise<boolean>;
  /** Where pushes reach this installation, if they can and may. */
  pushAddress(): Promise<{ pushToken: string; platform: 'ios' | 'android' } | undefined>;
  /** Gives a function that stops listening. */
  onOpen(listener: (path: string) => void): () => void;
}
