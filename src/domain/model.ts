import { z } from 'zod/v3';

// These schemas define the stored format, so they check structure only. Input limits are in
// limits.ts: tightening a limit must never make a stored value invalid.

/** A UTC instant exactly as `Date.toISOString` writes it, so string order is time order. */
export const instantSchema = z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
const dayKeySchema = z.string().regex(/^\d{4}-\d\d-\d\d$/);
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const positiveIntegerSchema = z.number().int().positive();

export const ACTIVITY_LEVELS = ['low', 'moderate', 'high'] as const;
export const VOLUME_UNITS = ['ml', 'oz'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const DOSE_UNITS = ['mg', 'mcg', 'g', 'IU', 'capsule', 'tablet', 'scoop', 'ml'] as const;
export const SUPPLEMENT_REMINDER_MODES = ['off', 'fixed', 'interval'] as const;

export const goalsSchema = z.object({
  waterGoalMl: positiveIntegerSchema,
  /** 0 means that protein tracking is off. */
  proteinGoalG: z.number().int().nonnegative(),
});

export const profileSchema = goalsSchema.extend({
  id: z.string(),
  /** The latest protein goal above 0, which applies again when protein is switched back on. */
  lastProteinGoalG: positiveIntegerSchema,
  weightKg: z.number().positive().nullable(),
  unitWeight: z.enum(WEIGHT_UNITS),
  activity: z.enum(ACTIVITY_LEVELS),
  wakeTime: timeOfDaySchema,
  sleepTime: timeOfDaySchema,
  unitVolume: z.enum(VOLUME_UNITS),
  quickAddMl: z.tuple([positiveIntegerSchema, positiveIntegerSchema, positiveIntegerSchema]),
  theme: z.enum(THEME_PREFERENCES),
  haptics: z.boolean(),
  onboarded: z.boolean(),
});

const waterLogSchema = z.object({
  type: z.literal('water'),
  id: z.string(),
  amountMl: positiveIntegerSchema,
  loggedAt: instantSchema,
  source: z.enum(['app', 'widget']),
});

const proteinLogSchema = z.object({
  type: z.literal('protein'),
  id: z.string(),
  grams: z.number().positive(),
  label: z.string().nullable(),
  loggedAt: instantSchema,
});

const doseLogSchema = z.object({
  type: z.literal('dose'),
  id: z.string(),
  supplementId: z.string(),
  doseAmount: z.number().positive(),
  doseUnit: z.enum(DOSE_UNITS),
  takenAt: instantSchema,
});

export const intakeLogSchema = z.discriminatedUnion('type', [
  waterLogSchema,
  proteinLogSchema,
  doseLogSchema,
]);

export const proteinPresetSchema = z.object({
  id: z.string(),
  label: z.string(),
  grams: z.number().positive(),
});

export const supplementSchema = z.object({
  id: z.string(),
  name: z.string(),
  doseAmount: z.number().positive(),
  doseUnit: z.enum(DOSE_UNITS),
  dosesPerDay: positiveIntegerSchema,
  windowStart: timeOfDaySchema,
  windowEnd: timeOfDaySchema,
  reminderMode: z.enum(SUPPLEMENT_REMINDER_MODES),
  /** In ascending order. */
  fixedTimes: z.array(timeOfDaySchema),
  intervalMin: positiveIntegerSchema.nullable(),
  active: z.boolean(),
  createdAt: instantSchema,
});

export const reminderSettingSchema = z.object({
  target: z.enum(['water', 'protein']),
  mode: z.enum(['off', 'smart', 'fixed', 'interval']),
  /** In ascending order. */
  fixedTimes: z.array(timeOfDaySchema),
  intervalMin: positiveIntegerSchema.nullable(),
});

export const dayStateSchema = goalsSchema.extend({
  date: dayKeySchema,
  muted: z.boolean(),
  lastSmartNudgeAt: instantSchema.nullable(),
  /** Doses due on this day, by supplement id. */
  dosesDue: z.record(positiveIntegerSchema),
});

/** The streak as it stood at the end of `lastDay`, with logs grouped by `timeZone`. */
export const streakCheckpointSchema = z.object({
  lastDay: dayKeySchema,
  dayCount: z.number().int().nonnegative(),
  timeZone: z.string(),
});

export type Instant = string;
/** A local calendar day, `YYYY-MM-DD`. */
export type DayKey = string;
/** `YYYY-MM`. */
export type MonthKey = string;
/** A local wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type DoseUnit = (typeof DOSE_UNITS)[number];

export type Goals = z.infer<typeof goalsSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type WaterLog = z.infer<typeof waterLogSchema>;
export type ProteinLog = z.infer<typeof proteinLogSchema>;
export type DoseLog = z.infer<typeof doseLogSchema>;
export type IntakeLog = z.infer<typeof intakeLogSchema>;
export type LogType = IntakeLog['type'];
export type ProteinPreset = z.infer<typeof proteinPresetSchema>;
export type Supplement = z.infer<typeof supplementSchema>;
export type ReminderSetting = z.infer<typeof reminderSettingSchema>;
export type DayState = z.infer<typeof dayStateSchema>;
export type StreakCheckpoint = z.infer<typeof streakCheckpointSchema>;
