import type { LogType } from '@/domain/model';

/** Each sheet takes `id` to edit a log, or `day` to add one to an earlier day. */
export const LOG_ROUTES = {
  water: '/log/water',
  protein: '/log/protein',
  dose: '/log/dose',
} as const satisfies Record<LogType, string>;
