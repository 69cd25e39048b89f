import { z } from 'zod';

/** A local calendar date as `YYYY-MM-DD`. Parse it only with `parseDateKey`. */
export type DateKey = string;

export type Rating = 1 | 2 | 3;

export const imageFileNameSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$/);

export const entryImageSchema = z.object({
  id: z.uuid(),
  /** Relative to the `images` directory, whose absolute path differs between installs. */
  localPath: imageFileNameSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  bytes: z.int().positive(),
});
export type EntryImage = z.infer<typeof entryImageSchema>;

export interface Entry {
  id: string;
  date: DateKey;
  text: string;
  wordCount: number;
  rating: Rating;
  images: EntryImage[];
  createdAt: string;
  updatedAt: string;
}

/** The editor's content. `images` can exceed the entry limit until the user removes some. */
export const draftSchema = z.object({
  date: z.iso.date(),
  text: z.string(),
  images: z.array(entryImageSchema),
});
export type Draft = z.infer<typeof draftSchema>;

export interface EntryPreview {
  date: DateKey;
  preview: string;
  firstLine: string;
  rating: Rating;
  thumbnailPath: string | null;
}
