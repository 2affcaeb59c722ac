type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Both calls reject when the system refuses. */
export interface Clipboard {
  copy(text: string): Promise<void>;
  paste(): Promise<string>;
}

export type HapticStrength = 'light' | 'medium';

export interface Haptics {
  tap(strength: HapticStrength): Promise<void>;
}

/** A page of HTML, and the size and margin of its paper in points. */
export interface PrintDocument {
  html: string;
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /** Opens the system's print dialog. Rejects if printing fails, and not if the user cancels. */
  print(document: PrintDocument): Promise<void>;
  /** What the app cannot tell that dialog, and the user must set in it. */
  leftToUser: 'sides' | 'paper' | null;
}

export interface Lifecycle {
  /** The app is going out of sight, and may not come back. */
  onBackground(listener: () => void): Unsubscribe;
  /** Another window of the app wrote a storage key. Only a browser has other windows. */
  onForeignWrite(listener: (key: string) => void): Unsubscribe;
  /** Android's or the browser's Back. Only the latest listener hears it. */
  onBack(listener: () => void): Unsubscribe;
  /** Asks a browser not to clear the app's storage when it runs short of room. A phone never does. */
  keepStorage(): void;
}

export interface ScreenControl {
  hideSplash(): void;
  /** Holds the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** Has a screen reader say the text. */
  announce(text: string): void;
}

/** Everything that the app asks of the phone or the browser. */
export interface Device {
  /** The release that is installed. */
  appVersion: string;
  storage: KeyValueStorage;
  clipboard: Clipboard;
  haptics: Haptics;
  printer: Printer;
  lifecycle: Lifecycle;
  screen: ScreenControl;
}
