import { z } from 'zod';

import { MAX_ENTRY_LENGTH, MAX_IMAGE_COUNT } from '@/constants/limits';
import { countCodePoints, sanitizeText } from '@/utils/text';

import { appearanceSchema } from './appearance';
import { entryImageSchema, imageFileNameSchema } from './entry';
import { listSettingsSchema } from './listSettings';
import { reminderSettingsSchema } from './reminders';

export const BACKUP_SCHEMA_VERSION = 1;

const timestampSchema = z.string().refine((timestamp) => !Number.isNaN(Date.parse(timestamp)));

const entrySchema = z.object({
  id: z.string().min(1),
  date: z.iso.date(),
  text: z
    .string()
    .min(1)
    .refine((text) => countCodePoints(text) <= MAX_ENTRY_LENGTH && sanitizeText(text) === text),
  wordCount: z.int().nonnegative(),
  rating: z.literal([1, 2, 3]),
  images: z.array(entryImageSchema).max(MAX_IMAGE_COUNT),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

function hasUniqueKeys(entries: z.infer<typeof entrySchema>[]): boolean {
  const images = entries.flatMap((entry) => entry.images);
  const keyLists = [
    entries.map((entry) => entry.id),
    entries.map((entry) => entry.date),
    images.map((image) => image.id),
    images.map((image) => image.localPath),
  ];
  return keyLists.every((keys) => new Set(keys).size === keys.length);
}

export const backupDocumentSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  createdAt: z.iso.datetime(),
  entries: z.array(entrySchema).refine(hasUniqueKeys),
  appearance: appearanceSchema.refine(
    ({ backgroundKind, backgroundRef }) =>
      backgroundKind !== 'custom' || imageFileNameSchema.safeParse(backgroundRef).success,
  ),
  reminders: reminderSettingsSchema.omit({ scheduledIds: true }),
  list: listSettingsSchema,
});
export type BackupDocument = z.infer<typeof backupDocumentSchema>;
