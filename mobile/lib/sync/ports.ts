// All that the engine needs from a platform, so that it also runs under Node.
import type { AxiosAdapter } from 'axios';

/** Each single write is atomic; nothing larger is. */
export interface KeyValue {
  keys(): Promise<string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** The one secret value: the sign-in. */
export interface Vault {
  read(): Promise<string | null>;
  write(value: string | null): Promise<void>;
}

export type Topic = 'session' | 'queue' | 'changes';

/** The other running copies of the app that share this storage. */
export interface Tabs {
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  announce(topic: Topic): void;
  listen(hear: (topic: Topic) => void): void;
  /** Calls `lead` each time this tab becomes the one that works for all, with a signal that ends its turn. */
  elect(lead: (turn: AbortSignal) => void): void;
}

export interface Clock {
  now(): Date;
  /** Resolves after this long, or as soon as the signal aborts. */
  sleep(milliseconds: number, signal: AbortSignal): Promise<void>;
}

export interface Ports {
  storage: KeyValue;
  vault: Vault;
  tabs: Tabs;
  clock: Clock;
  newKey(): string;
  defaultServerUrl: string;
  /** Replaces the platform's HTTP transport. */
  adapter?: AxiosAdapter;
}
