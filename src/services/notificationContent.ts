import { t } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';

import type { Supplement } from '@/domain/model';
import { getReminderId, getSubjectKey, type Reminder } from '@/domain/reminders/reminder';
import type { ScheduledNotification } from '@/domain/scheduledNotification';
import type { AppState } from '@/store/appStore';

type WordingState = Pick<AppState, 'formatters' | 'profile'>;
type Content = Pick<ScheduledNotification, 'title' | 'body'> & Partial<ScheduledNotification>;

function createWaterContent(body: string, { formatters, profile }: WordingState): Content {
  const [, amountMl] = profile.quickAddMl;
  const amount = formatters.formatVolume(amountMl, profile.unitVolume);
  return {
    title: t('reminders.notification.waterTitle'),
    body,
    actionTitle: t('reminders.notification.addWater', { amount }),
    amountMl,
  };
}

export function joinSupplementNames(supplements: readonly Supplement[]): string {
  return supplements.map(({ name }) => name).join(', ');
}

function createDoseContent(supplements: Supplement[], { formatters }: WordingState): Content {
  const refId = supplements.map(({ id }) => id).join(',');
  const [supplement] = supplements;
  if (supplement && supplements.length === 1) {
    return {
      title: t('reminders.notification.doseTitle', { name: supplement.name }),
      body: t('reminders.notification.doseBody', { dose: formatters.formatDose(supplement) }),
      actionTitle: t('reminders.notification.take'),
      refId,
    };
  }
  return {
    title: t('reminders.notification.doseGroupTitle', { count: supplements.length }),
    body: joinSupplementNames(supplements),
    actionTitle: t('reminders.notification.takeAll'),
    refId,
  };
}

function createContent(reminder: Reminder, state: WordingState): Content {
  switch (reminder.target) {
    case 'smartWater': {
      const deficit = state.formatters.formatDeficit(reminder.deficitMl, state.profile.unitVolume);
      return createWaterContent(t('reminders.notification.smartBody', { deficit }), state);
    }
    case 'water':
      return createWaterContent(t('reminders.notification.waterBody'), state);
    case 'dose':
      return createDoseContent(reminder.supplements, state);
    case 'protein':
    case 'renewal':
      return {
        title: t(`reminders.notification.${reminder.target}Title`),
        body: t(`reminders.notification.${reminder.target}Body`),
      };
  }
}

function getContentKey(reminder: Reminder): string {
  return reminder.target === 'smartWater'
    ? `smartWater:${reminder.deficitMl}`
    : getSubjectKey(reminder);
}

// Wording costs several times as much as planning, and a log changes only a few of the 64 texts.
let cache = { inputs: [] as unknown[], contents: new Map<string, Content>() };

function getCachedContent(reminder: Reminder, state: AppState): Content {
  // `today` bounds the size of the cache.
  const inputs = [state.formatters, state.profile, state.supplements, state.today];
  if (!shallow(inputs, cache.inputs)) cache = { inputs, contents: new Map() };
  const key = getContentKey(reminder);
  const content = cache.contents.get(key) ?? createContent(reminder, state);
  cache.contents.set(key, content);
  return content;
}

/** Words `reminder` in the user's language and units. */
export function createNotification(reminder: Reminder, state: AppState): ScheduledNotification {
  return {
    id: getReminderId(reminder),
    target: reminder.target,
    fireAt: new Date(reminder.fireAtMs).toISOString(),
    refId: null,
    actionTitle: null,
    amountMl: null,
    ...getCachedContent(reminder, state),
  };
}
