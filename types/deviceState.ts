import { z } from 'zod';

/** State that belongs to this installation and is left out of backups. */
export const deviceStateSchema = z.object({
  onboarded: z.boolean(),
  isAppLockEnabled: z.boolean(),
  onThisDayDismissedDate: z.iso.date().nullable(),
});

export const DEFAULT_DEVICE_STATE: z.infer<typeof deviceStateSchema> = {
  onboarded: false,
  isAppLockEnabled: false,
  onThisDayDismissedDate: null,
};
