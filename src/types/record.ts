import { z } from 'zod';
import type { ToolId } from '../constants/tools';

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

export const recordSchema = z.object({ id: z.string().min(1) });

export type BaseRecord = z.infer<typeof recordSchema>;

export const syncedRecordSchema = recordSchema.extend({
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  /** The device that wrote this version. */
  deviceId: z.string().min(1),
  /** Per device id, the `updatedAt` of its latest edit that this version includes. */
  versionVector: z.record(z.string(), timestampSchema),
  /** When this device first stored the tombstone. Local to the device. */
  trashedAt: timestampSchema.optional(),
  /** On a replaced version, the id of the record whose content it preserves. */
  replacedRecordId: z.string().optional(),
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** The version that remains after a purge. It has no content. */
export const purgeMarkerSchema = syncedRecordSchema.extend({
  deleted: z.literal(true),
  purged: z.literal(true),
});

export type PurgeMarker = z.infer<typeof purgeMarkerSchema>;

/** The fields of a synced record that its tool writes. */
export type RecordContent<T extends SyncedRecord> = Omit<T, keyof SyncedRecord>;

export type RecordSummary = { title: string; body: string };

export interface CollectionDefinition<T> {
  name: string;
  toolId: ToolId;
  /** Validates only: defaults and transforms are not applied, so that unknown fields survive. */
  schema: z.ZodType<T>;
  /** The text for search and the trash. Without it, neither lists the collection. */
  summarizeRecord?(record: T): RecordSummary;
  /** The immutable text files that sync and backup carry with the record. */
  getFilePaths?(record: T): string[];
}
