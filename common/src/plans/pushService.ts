import { z } from 'zod';

const MAX_PUSH_TOKEN_LENGTH = 500;

export const pushRegistrationSchema = z.object({
  token: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH),
});

export interface PushMessage {
  title: string;
  body: string;
  /** A message replaces an earlier one with the same key on the device. */
  collapseKey: string;
  /** What opens when the message is tapped. */
  target: { planId: string } | { folderId: string };
}

/** A push provider. The app calls `register` and `onReceive`; the API calls `send`. */
export interface PushService {
  /** Resolves to the token of this device, or to null when notifications are denied. */
  register: () => Promise<string | null>;
  send: (tokens: string[], message: PushMessage) => Promise<void>;
  /** Returns a function that unsubscribes `listener`. */
  onReceive: (listener: (message: PushMessage) => void) => () => void;
}

export type PushSender = Pick<PushService, 'send'>;
export type PushReceiver = Pick<PushService, 'register' | 'onReceive'>;
