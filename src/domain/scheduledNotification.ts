import { z } from 'zod/v3';

import { instantSchema } from './model';

/** A notification that was handed to the operating system. Part of the stored format. */
export const scheduledNotificationSchema = z.object({
  id: z.string(),
  target: z.string(),
  refId: z.string().nullable(),
  fireAt: instantSchema,
});

export type ScheduledNotification = z.infer<typeof scheduledNotificationSchema>;
