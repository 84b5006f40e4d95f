import { useTranslation } from 'react-i18next';

import { toDayKey } from '@/domain/days';
import type { DaySummary } from '@/domain/daySummary';
import type { Reminder } from '@/domain/reminders/reminder';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { selectIsMutedToday } from '@/store/selectors';

interface SmartStatus {
  /** The time of today's next smart reminder, or null when none will fire today. */
  nextNudgeMs: number | null;
  /** States that time, or why there is none. */
  statusText: string;
}

export function useSmartStatus(plan: readonly Reminder[], summary: DaySummary): SmartStatus {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isMuted = useStoreState(selectIsMutedToday);
  const isPermitted = useStoreState((state) => state.notificationPermission === 'granted');
  const nextNudgeMs = plan.find(({ target }) => target === 'smartWater')?.fireAtMs;

  if (!isPermitted) return { nextNudgeMs: null, statusText: t('reminders.smart.blocked') };
  if (isMuted) return { nextNudgeMs: null, statusText: t('reminders.smart.muted') };
  if (nextNudgeMs !== undefined && toDayKey(nextNudgeMs) === summary.day) {
    const statusText = t('reminders.smart.nextNudge', { time: formatTime(nextNudgeMs) });
    return { nextNudgeMs, statusText };
  }
  const reason = summary.isWaterGoalMet ? 'goalMet' : 'noneLeft';
  return { nextNudgeMs: null, statusText: t(`reminders.smart.${reason}`) };
}
