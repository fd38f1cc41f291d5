export type Unsubscribe = () => void;

export type SqlValue = string | number | Uint8Array | null;

/** Runs one statement on the device's only SQLite connection, and gives its rows as arrays. */
export type Sql = (statement: string, params: SqlValue[]) => Promise<unknown[][]>;

/** The keychain. `get` gives null for an absent key, and rejects when the store can't be read. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** `cellular` is any working connection that is not known to be Wi-Fi or wired. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface Network {
  current(): Promise<NetworkType>;
  watch(listener: (type: NetworkType) => void): Unsubscribe;
}

/** `inactive` is iOS's state in the app switcher and under system prompts. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  watch(listener: (phase: AppPhase) => void): Unsubscribe;
}

export interface Clock {
  /** Wall time in milliseconds. It counts sleep, and the user can set it. */
  now(): number;
  /** Milliseconds that never run backwards, but stop while the phone sleeps. */
  monotonic(): number;
  /** Runs `action` once after `ms`. Timers stop while the app is in the background. */
  after(ms: number, action: () => void): Unsubscribe;
  /** Lets touches through if the thread has been busy for a frame; otherwise resolves at once. */
  breathe(): Promise<void>;
}

export interface Display {
  /** Blocks screenshots and recording, and with them Android's picture in the app switcher. */
  blockCapture(blocked: boolean): Promise<void>;
  /** Whether the app switcher takes its picture before the app can draw a cover. */
  readonly coverComesTooLate: boolean;
  keepAwake(awake: boolean): Promise<void>;
  /** Empties the image library's caches. */
  forgetImages(): Promise<void>;
}
