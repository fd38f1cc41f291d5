export type Unsubscribe = () => void;

export type SqlValue = string | number | Uint8Array | null;

/** Executes `statement` on the device's single SQLite connection. Returns each row as an array. */
export type ExecuteSql = (statement: string, params: SqlValue[]) => Promise<unknown[][]>;

export interface SecureStore {
  /** Returns null if `key` is absent. Rejects if the keychain is unavailable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** `cellular` is any working connection that is not known to be Wi-Fi or Ethernet. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface Network {
  getType(): Promise<NetworkType>;
  addListener(listener: (type: NetworkType) => void): Unsubscribe;
}

/** iOS reports `inactive` in the app switcher and while a system prompt is showing. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  addListener(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Clock {
  /** Unix time in milliseconds. It advances during sleep, and the user can change it. */
  getWallTime(): number;
  /** Milliseconds that never decrease, but do not advance during sleep. */
  getMonotonicTime(): number;
  /** Runs `callback` once after `delayMs`. Timers do not fire while the app is in the background. */
  setTimer(delayMs: number, callback: () => void): Unsubscribe;
  /** Yields to the event loop if a frame has elapsed since the last yield. */
  yieldIfBusy(): Promise<void>;
}

export interface Display {
  /** Blocks screenshots and screen recording. On Android this also blanks the app switcher. */
  setCaptureBlocked(isBlocked: boolean): Promise<void>;
  /** True if the app switcher takes its snapshot before the app can render a privacy overlay. */
  readonly snapshotPrecedesOverlay: boolean;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  clearImageCaches(): Promise<void>;
}
