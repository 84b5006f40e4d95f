import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getDayStart, toDayKey } from '@/domain/days';
import { getLogInstant } from '@/domain/logs';
import type { DayKey, Instant, IntakeLog, TimeOfDay } from '@/domain/model';
import { combineDayAndTime, toTimeOfDay } from '@/domain/timeOfDay';
import { useStoreState } from '@/shared/hooks/useStoreState';

export interface LogTime {
  day: DayKey;
  time: TimeOfDay;
  /** Undefined means the moment of saving. */
  instant: Instant | undefined;
  isInFuture: boolean;
  isDirty: boolean;
  select: (day: DayKey, time: TimeOfDay) => void;
}

/** The time of the edited log, or else the current time, on the route's `day` if it has one. */
export function useLogTime(editedLog: IntakeLog | undefined): LogTime {
  const { day: requestedDay } = useLocalSearchParams<{ day?: string }>();
  const nowMs = useStoreState((state) => state.nowMs);
  const [selectedInstant, setSelectedInstant] = useState<Instant>();

  function getInitialInstant(): Instant | undefined {
    if (editedLog) return getLogInstant(editedLog);
    // A link can carry any text, so the day must survive a round trip.
    const isPastDay =
      requestedDay !== undefined &&
      toDayKey(getDayStart(requestedDay)) === requestedDay &&
      requestedDay < toDayKey(nowMs);
    return isPastDay
      ? combineDayAndTime(requestedDay, toTimeOfDay(nowMs)).toISOString()
      : undefined;
  }

  const instant = selectedInstant ?? getInitialInstant();
  const day = toDayKey(instant ?? nowMs);
  const time = toTimeOfDay(instant ?? nowMs);
  return {
    day,
    time,
    instant,
    isInFuture: selectedInstant !== undefined && Date.parse(selectedInstant) > nowMs,
    isDirty: selectedInstant !== undefined,
    select(newDay, newTime) {
      if (newDay === day && newTime === time) return;
      setSelectedInstant(combineDayAndTime(newDay, newTime).toISOString());
    },
  };
}
