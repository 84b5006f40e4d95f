import { z } from 'zod/v3';

import {
  dayStateSchema,
  goalsSchema,
  instantSchema,
  intakeLogSchema,
  type MonthKey,
  profileSchema,
  proteinPresetSchema,
  reminderSettingSchema,
  streakCheckpointSchema,
  supplementSchema,
} from '@/domain/model';
import { scheduledNotificationSchema } from '@/domain/scheduledNotification';

const SCHEMA_VERSION = 1;
export const MAIN_FILE_NAME = 'main.json';

/** Whether the previous copy replaced a corrupt file, or no valid copy was left. */
const recoverySchema = z.enum(['restored', 'lost']);

/** Everything that is not a log or a day state. It does not grow with time. */
export const mainDataSchema = z.object({
  profile: profileSchema,
  initialGoals: goalsSchema,
  onboardedAt: instantSchema.nullable(),
  /** The earlier of `onboardedAt` and the oldest log. */
  firstUseAt: instantSchema.nullable(),
  presets: z.array(proteinPresetSchema),
  supplements: z.array(supplementSchema),
  reminderSettings: z.object({ water: reminderSettingSchema, protein: reminderSettingSchema }),
  scheduledNotifications: z.array(scheduledNotificationSchema),
  /** Ids from the latest import, which the widget store may still hold. */
  importedWidgetLogIds: z.array(z.string()),
  streakCheckpoint: streakCheckpointSchema.nullable(),
  /** Stored until the user acknowledges it, since the Android widget task can be what finds it. */
  recovery: recoverySchema.nullable(),
});

export const monthDataSchema = z.object({
  logs: z.array(intakeLogSchema),
  dayStates: z.array(dayStateSchema),
});

export type Recovery = z.infer<typeof recoverySchema>;
export type MainData = z.infer<typeof mainDataSchema>;

export function getMonthFileName(month: MonthKey): string {
  return `${month}.json`;
}

/** Returns the month of a month file or of one of its copies, and null for other files. */
export function parseMonthFileName(fileName: string): MonthKey | null {
  return /^(\d{4}-\d\d)\.json/.exec(fileName)?.[1] ?? null;
}

export function serializeFile(data: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...data });
}

export type ParsedFile<Data> =
  { status: 'valid'; data: Data } | { status: 'corrupt' } | { status: 'newerVersion' };

const versionSchema = z.object({ schemaVersion: z.number().int().positive() });

function parseJson(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch {
    return undefined;
  }
}

export function parseFile<Data>(content: string, schema: z.ZodType<Data>): ParsedFile<Data> {
  const json = parseJson(content);
  const version = versionSchema.safeParse(json);
  if (!version.success) return { status: 'corrupt' };
  if (version.data.schemaVersion > SCHEMA_VERSION) return { status: 'newerVersion' };
  const result = schema.safeParse(json);
  return result.success ? { status: 'valid', data: result.data } : { status: 'corrupt' };
}
