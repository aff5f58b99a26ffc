import { Bytes } from 'firebase/firestore';
import { z } from 'zod';

import type {
  ArrivalDocument,
  CrewDocument,
  CrewNotification,
  MeetingPointDocument,
  MemberDocument,
  PayloadDocument,
} from '@/adapters/backend';
import {
  keySaltSchema,
  notificationTypeSchema,
  roleSchema,
  SECOND_MS,
  sharingStateSchema,
} from '@/packages/shared';

const NANOSECONDS_PER_MS = 1_000_000;

/** A document snapshot of the full or the lite SDK. */
interface StoredDocument {
  id: string;
  data(): object | undefined;
}

const bytesSchema = z
  .custom<Bytes>((value) => value instanceof Bytes)
  .transform((bytes) => bytes.toUint8Array());

/** A `Timestamp` of either SDK, truncated to whole milliseconds as the server does. */
const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(
    ({ seconds, nanoseconds }) =>
      seconds * SECOND_MS + Math.floor(nanoseconds / NANOSECONDS_PER_MS),
  );

export const crewDocumentSchema: z.ZodType<CrewDocument> = z.object({
  encName: bytesSchema,
  keySalt: keySaltSchema,
  deleted: z.boolean(),
});

export const memberDocumentSchema: z.ZodType<MemberDocument> = z
  .object({
    uid: z.string(),
    encDisplayName: bytesSchema,
    role: roleSchema,
    colorIndex: z.number(),
    joinedAt: timestampSchema,
    sharingState: sharingStateSchema,
    sharingRevision: z.number(),
  })
  .transform(({ joinedAt, ...fields }) => ({ ...fields, joinedAtMs: joinedAt }));

export const payloadDocumentSchema: z.ZodType<PayloadDocument> = z
  .object({ id: z.string(), encPayload: bytesSchema, sentAt: timestampSchema })
  .transform(({ id, encPayload, sentAt }) => ({ uid: id, encPayload, sentAtMs: sentAt }));

export const meetingPointDocumentSchema: z.ZodType<MeetingPointDocument> = z
  .object({ encPayload: bytesSchema, setAt: timestampSchema })
  .transform(({ encPayload, setAt }) => ({ encPayload, setAtMs: setAt }));

export const arrivalDocumentSchema: z.ZodType<ArrivalDocument> = z
  .object({
    id: z.string(),
    arrivalId: z.string(),
    target: z.string(),
    meetingPointSetAt: timestampSchema.nullable(),
    at: timestampSchema,
  })
  .transform(({ id, meetingPointSetAt, at, ...fields }) => ({
    ...fields,
    uid: id,
    meetingPointSetAtMs: meetingPointSetAt,
    atMs: at,
  }));

export const notificationDocumentSchema: z.ZodType<CrewNotification> = z
  .object({
    id: z.string(),
    type: notificationTypeSchema,
    uid: z.string(),
    createdAt: timestampSchema,
  })
  .transform(({ createdAt, ...fields }) => ({ ...fields, createdAtMs: createdAt }));

/** Skips a document that is missing or does not match, such as a later release's notification type. */
export function parseDocuments<Parsed>(
  schema: z.ZodType<Parsed>,
  documents: StoredDocument[],
): Parsed[] {
  return documents.flatMap((document) => {
    const result = schema.safeParse({ ...document.data(), id: document.id });
    return result.success ? [result.data] : [];
  });
}
