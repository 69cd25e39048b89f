import { z } from 'zod';

export const listSettingsSchema = z.object({
  listView: z.enum(['card', 'list']),
  sortOrder: z.enum(['desc', 'asc']),
  showsOnThisDay: z.boolean(),
});
export type ListSettings = z.infer<typeof listSettingsSchema>;

export const DEFAULT_LIST_SETTINGS: ListSettings = {
  listView: 'card',
  sortOrder: 'desc',
  showsOnThisDay: true,
};
