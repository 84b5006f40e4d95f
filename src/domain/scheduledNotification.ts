import { z } from 'zod/v3';

import { instantSchema } from './model';

/** A notification that was handed to the operating system. Part of the stored format. */
export const scheduledNotificationSchema = z.object({
  id: z.string(),
  target: z.enum(['smartWater', 'water', 'protein', 'dose', 'renewal']),
  /** The comma-separated ids of the supplements that a dose reminder names. */
  refId: z.string().nullable(),
  fireAt: instantSchema,
  title: z.string(),
  body: z.string(),
  /** The title of the action button, or null when there is none. */
  actionTitle: z.string().nullable(),
  /** The amount that the action button of a water reminder logs. */
  amountMl: z.number().int().positive().nullable(),
});

export type ScheduledNotification = z.infer<typeof scheduledNotificationSchema>;

export function listSupplementIds({ refId }: ScheduledNotification): string[] {
  return refId?.split(',') ?? [];
}
