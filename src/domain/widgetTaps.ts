import { z } from 'zod/v3';

import { WATER_LOG_ML_LIMITS } from './limits';
import { instantSchema, type WaterLog } from './model';

/** One press of a widget button. `id`, `amountMl` and `loggedAt` describe the log it concerns. */
const widgetTapSchema = z.object({
  action: z.enum(['add', 'undo']),
  id: z.string().min(1),
  amountMl: z.number().int().min(WATER_LOG_ML_LIMITS.min).max(WATER_LOG_ML_LIMITS.max),
  loggedAt: instantSchema,
});

export type WidgetTap = z.infer<typeof widgetTapSchema>;

/** A log is added once and undone at most once, so this key identifies a tap. */
export function getTapKey({ action, id }: WidgetTap): string {
  return `${action}:${id}`;
}

/** Returns the valid taps among `records`, each once. */
export function parseTaps(records: readonly unknown[]): WidgetTap[] {
  const taps = records.flatMap((record) => widgetTapSchema.safeParse(record).data ?? []);
  return [...new Map(taps.map((tap) => [getTapKey(tap), tap])).values()];
}

export function toWaterLog({ id, amountMl, loggedAt }: WidgetTap): WaterLog {
  return { type: 'water', id, amountMl, loggedAt, source: 'widget' };
}
