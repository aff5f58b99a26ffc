import { z } from 'zod';

import type { PayloadDocument, Unsubscribe } from '@/adapters';
import {
  decodeJson,
  decryptEnvelope,
  encodeJson,
  encryptEnvelope,
  NONCE_BYTES,
  type EnvelopeContext,
} from '@/lib/envelope';
import { SECOND_MS } from '@/packages/shared';

import { createTaskQueue } from '../concurrency';
import type { CrewCredentials, ServiceContext } from '../context';
import { runWhile } from '../runWhile';
import { isTransportFailure } from '../sync/requests';

export const REQUEST_LIFETIME_MS = 60 * SECOND_MS;

const rangingMessageSchema = z.object({
  type: z.enum(['request', 'answer']),
  /** An answer repeats the id of its request. */
  attemptId: z.string(),
  platform: z.enum(['ios', 'android']),
  /** The author's `UwbSession.localParameters`. Null in an answer to the other platform. */
  parameters: z.string().nullable(),
});
export type RangingMessage = z.infer<typeof rangingMessageSchema>;

export interface ReceivedMessage extends RangingMessage {
  authorUid: string;
  expiresAtMs: number;
}

/** Each phone owns one `rangingSessions` document, so it has one message out at a time. */
export interface RangingChannel {
  sendMessage(peerUid: string, message: RangingMessage): Promise<void>;
  withdrawMessage(): void;
  /** Reports every message that is addressed to this phone, on each change. */
  observeMessages(listener: (messages: ReceivedMessage[]) => void): Unsubscribe;
}

export function createRangingChannel(
  context: ServiceContext,
  { crewId, crewKey, uid }: CrewCredentials,
): RangingChannel {
  const { crewListeners, crewWriter, random } = context.adapters;
  const author = { crewId, uid };
  const { connection } = context.stores;
  const enqueueTask = createTaskQueue();
  let newestWrite: (() => Promise<void>) | null = null;

  function getEnvelopeContext(authorUid: string): EnvelopeContext {
    return { payloadType: 'ranging', crewId, authorUid };
  }

  /** Sends one request at a time, and skips a write that a newer one or a Leave has superseded. */
  function scheduleWrite(write: () => Promise<void>): Promise<void> {
    newestWrite = write;
    return enqueueTask(async () => {
      const isCurrent = write === newestWrite && context.getCredentials()?.crewId === crewId;
      if (isCurrent) await context.sendRequest(write);
    });
  }

  function decryptMessage(document: PayloadDocument): ReceivedMessage[] {
    try {
      const envelopeContext = getEnvelopeContext(document.uid);
      const plaintext = decryptEnvelope(document.encPayload, crewKey, envelopeContext);
      const message = decodeJson(plaintext, rangingMessageSchema);
      const expiresAtMs = document.sentAtMs + REQUEST_LIFETIME_MS;
      return [{ ...message, authorUid: document.uid, expiresAtMs }];
    } catch (error) {
      context.reportError('radar.decryptMessage', error);
      return [];
    }
  }

  return {
    sendMessage(peerUid, message) {
      const nonce = random.getBytes(NONCE_BYTES);
      const envelope = encryptEnvelope(
        encodeJson(message),
        crewKey,
        getEnvelopeContext(uid),
        nonce,
      );
      return scheduleWrite(() => crewWriter.writeRangingSession(author, peerUid, envelope));
    },

    withdrawMessage() {
      // There is no retry: a request that stays behind expires.
      scheduleWrite(() => crewWriter.deleteRangingSession(author)).catch((error: unknown) => {
        if (!isTransportFailure(error)) context.reportError('radar.withdrawMessage', error);
      });
    },

    observeMessages: (listener) =>
      runWhile(
        [connection],
        () => connection.getState().signedInUid === uid,
        () =>
          crewListeners.observeRangingSessions(author, (documents) =>
            listener(documents.flatMap(decryptMessage)),
          ),
      ),
  };
}
