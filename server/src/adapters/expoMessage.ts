import { NOTIFICATION_CHANNEL, type Notification } from '@league/contract';
import type { ExpoPushMessage } from 'expo-server-sdk';

// Apple and Google take 4,096 bytes. That includes our data, and the envelope that Expo adds.
const TITLE_BYTES = 400;
const BODY_BYTES = 2400;

const characters = new Intl.Segmenter();

export function toExpoMessage({ title, body, data }: Notification): Omit<ExpoPushMessage, 'to'> {
  return {
    title: shorten(title, TITLE_BYTES),
    body: shorten(body, BODY_BYTES),
    data,
    sound: 'default',
    // A sleeping Android phone holds back messages of normal priority.
    priority: 'high',
    channelId: NOTIFICATION_CHANNEL,
  };
}

/** Cuts between characters, counting the bytes that each takes in JSON. */
function shorten(text: string, maxBytes: number): string {
  let bytes = 0;
  for (const { segment, index } of characters.segment(text)) {
    bytes += Buffer.byteLength(JSON.stringify(segment)) - '""'.length;
    if (bytes > maxBytes) return `${text.slice(0, index)}…`;
  }
  return text;
}
