import { clamp } from '@/domain/arithmetic';
import { toDayKey } from '@/domain/days';
import type { DaySummary } from '@/domain/daySummary';
import type { Instant } from '@/domain/model';
import { calculateExpectedMl, type WakingHours } from '@/domain/pace';
import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay, toTimeOfDay } from '@/domain/timeOfDay';

/** Both coordinates run from 0 to 1, from the bottom left. */
export interface ChartPoint {
  x: number;
  y: number;
}

export interface PaceChartModel {
  /** The total resets at midnight, so midnight bounds the chart when sleep is after it. */
  startsAt: 'wake' | 'midnight';
  endsAt: 'sleep' | 'midnight';
  paceLine: ChartPoint[];
  /** The running total as steps, ending at `currentPoint`. */
  intakeLine: ChartPoint[];
  currentPoint: ChartPoint;
  /** Null unless the next smart reminder is within the chart's range. */
  nudgePoint: ChartPoint | null;
}

interface PaceChartInput {
  hours: WakingHours;
  summary: Pick<DaySummary, 'day' | 'waterLogs' | 'waterMl' | 'waterGoalMl'>;
  nowMs: number;
  nextNudgeMs: number | null;
}

type ChartRange = Pick<PaceChartModel, 'startsAt' | 'endsAt'>;

function getChartRange({ wakeTime, sleepTime }: WakingHours, nowMs: number): ChartRange {
  if (wakeTime < sleepTime) return { startsAt: 'wake', endsAt: 'sleep' };
  return toTimeOfDay(nowMs) < sleepTime
    ? { startsAt: 'midnight', endsAt: 'sleep' }
    : { startsAt: 'wake', endsAt: 'midnight' };
}

export function createPaceChartModel(input: PaceChartInput): PaceChartModel {
  const { hours, summary, nowMs, nextNudgeMs } = input;
  const range = getChartRange(hours, nowMs);
  const startMinute = range.startsAt === 'wake' ? toMinuteOfDay(hours.wakeTime) : 0;
  const endMinute = range.endsAt === 'sleep' ? toMinuteOfDay(hours.sleepTime) : MINUTES_PER_DAY;

  const getExpectedMl = (minute: number): number =>
    calculateExpectedMl(hours, summary.waterGoalMl, fromMinuteOfDay(minute));
  const getPosition = (time: Instant | number): number =>
    (toMinuteOfDay(toTimeOfDay(time)) - startMinute) / (endMinute - startMinute);
  const maxMl = Math.max(getExpectedMl(endMinute), summary.waterMl);
  const createPoint = (position: number, amountMl: number): ChartPoint => ({
    x: clamp(position, 0, 1),
    y: amountMl / maxMl,
  });

  const intakeLine = [createPoint(0, 0)];
  let totalMl = 0;
  for (const { loggedAt, amountMl } of summary.waterLogs) {
    const position = getPosition(loggedAt);
    intakeLine.push(createPoint(position, totalMl), createPoint(position, totalMl + amountMl));
    totalMl += amountMl;
  }
  const currentPoint = createPoint(getPosition(nowMs), totalMl);
  const isNudgeInRange =
    nextNudgeMs !== null && toDayKey(nextNudgeMs) === summary.day && getPosition(nextNudgeMs) <= 1;

  return {
    ...range,
    paceLine: [
      createPoint(0, getExpectedMl(startMinute)),
      createPoint(1, getExpectedMl(endMinute)),
    ],
    intakeLine: [...intakeLine, currentPoint],
    currentPoint,
    nudgePoint: isNudgeInRange ? createPoint(getPosition(nextNudgeMs), totalMl) : null,
  };
}
