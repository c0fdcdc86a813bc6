import type { Href } from 'expo-router';

/** What a device shows. A lock screen is public, so it holds no title and no name. */
export interface PushMessage {
  id: string;
  title: string;
  body: string;
  href: Href;
}

export type PushEvent = { type: 'raised'; message: PushMessage } | { type: 'opened'; href: Href };

/** The way to a user's attention. A push vendor would be another implementation of it. */
export interface PushChannel {
  /** Asks for permission. Resolves with this device's address on the channel, or null when it is denied. */
  register(): Promise<string | null>;
  /** Returns the function that removes the handler. */
  onMessage(handler: (event: PushEvent) => void): () => void;
  unregister(): Promise<void>;
}

/** The platform's own notifications. */
export interface Tray {
  /** A browser's question must follow a tap, while a phone's may come by itself. */
  asksUnprompted: boolean;
  isAllowed(): Promise<boolean>;
  ask(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  clear(): Promise<void>;
  onOpen(listener: (href: Href) => void): () => void;
}
