import { Platform } from 'react-native';

import { listSupplementIds } from '@/domain/scheduledNotification';
import { type AppRuntime, createAppRuntime } from '@/services/appRuntime';
import { setMutedToday } from '@/store/reminderActions';

import { addFixedSupplement } from './fixtures';
import { createPicker, performRandomAction } from './randomActions';
import { listDueReminders, type ReferenceState, toDayNumber } from './referenceModel';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { createTestServices } from '../createTestRuntime';
import { setTimeZone } from '../timeZone';
import type { HomeScreen } from '../widgets/homeScreen';

const MINUTE_MS = 60_000;
const DURATION_MS = 28 * 1440 * MINUTE_MS;
const SHORT_PAUSES_MIN = [1, 7, 13, 29, 30, 47, 61, 95, 180, 420];
const LONG_PAUSES_MIN = [900, 2000, 7300];
const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'];

type HomeScreenFactory = (services: FakeServices, getRuntime: () => AppRuntime) => HomeScreen;

function formatReminder({ fireAtMs, target, detail = '' }) {
  return `${new Date(fireAtMs).toISOString()} ${target} ${detail}`;
}

function toDueReminder(notification) {
  const { target, fireAt, body } = notification;
  const detail =
    target === 'smartWater'
      ? body.replace(/\D/g, '')
      : listSupplementIds(notification).sort().join();
  return { fireAtMs: Date.parse(fireAt), target, detail };
}

/** Four weeks of random use. Each pause compares what fired with the reference model. */
export class ReminderSimulation {
  /** The target of each notification that fired. */
  readonly deliveredTargets = new Set<string>();
  private readonly services: FakeServices;
  private readonly homeScreen?: HomeScreen;
  private readonly pick;
  private readonly reference = { mutedDays: new Set(), lastNudgeMs: -Infinity } as ReferenceState;
  private runtime: AppRuntime | null = null;
  private stopApp: (() => void) | null = null;
  /** The time of the renewal reminder, from which reminders are not guaranteed. */
  private rangeEndMs = Infinity;

  constructor(seed: number, createHomeScreen?: HomeScreenFactory) {
    // Both periods include daylight-saving changes. Actions are 20 s into a minute.
    const now = seed % 2 === 0 ? '2027-03-10T08:00:20' : '2027-10-15T08:00:20';
    this.services = createTestServices({ now });
    // Without the fake's own cap, a plan above 64 entries is visible.
    this.services.notifier.capacity = Infinity;
    this.homeScreen = createHomeScreen?.(this.services, () => this.getRuntime());
    this.pick = createPicker(seed);
  }

  async run() {
    const endMs = this.getNowMs() + DURATION_MS;
    await this.useApp((store) => addFixedSupplement(store, 'Omega-3', ['12:15', '20:00', '22:00']));
    while (this.getNowMs() < endMs) {
      if (this.pick([true, false])) this.endProcess();
      await this.pause(
        this.pick(this.pick([...Array(24).fill(SHORT_PAUSES_MIN), LONG_PAUSES_MIN])),
      );
      await this.pick([
        ...Array(20).fill(() => this.useApp((store) => performRandomAction(store, this.pick))),
        ...Array(this.homeScreen ? 10 : 0).fill(() => this.tapWidget()),
        ...Array(2).fill(() => this.setMuted(this.pick([true, false]))),
        () => this.changeTimeZone(),
      ])();
    }
    this.endProcess();
  }

  private getNowMs() {
    return this.services.clock.getNow().getTime();
  }

  private getRuntime() {
    return (this.runtime ??= createAppRuntime(this.services));
  }

  private endProcess() {
    this.services.lifecycle.setActive(false);
    this.stopApp?.();
    this.stopApp = null;
    this.runtime = null;
  }

  /** Opens the app unless it is open, and lets its subscribers react to `action`. */
  private async useApp(action) {
    const runtime = this.getRuntime();
    if (!this.stopApp) {
      this.services.lifecycle.setActive(true);
      this.stopApp = runtime.start();
      await jest.advanceTimersByTimeAsync(200);
    }
    action(runtime.store);
    await jest.advanceTimersByTimeAsync(200);
    const { profile, supplements, reminderSettings, months } = runtime.store.getState();
    const logs = Object.values(months).flatMap((month) => month.logs);
    Object.assign(this.reference, { profile, supplements, reminderSettings, logs, unreadLogs: [] });
    this.checkPlannedRange();
  }

  private async setMuted(isMuted: boolean) {
    await this.useApp((store) => setMutedToday(store, isMuted));
    this.reference.mutedDays[isMuted ? 'add' : 'delete'](toDayNumber(this.getNowMs()));
  }

  /** Reminders follow a new zone from the next open, so the two happen together. */
  private async changeTimeZone() {
    this.endProcess();
    setTimeZone(this.pick(TIME_ZONES));
    await this.useApp(() => {});
  }

  private async tapWidget() {
    if (this.stopApp) this.endProcess();
    const index = this.pick([0, 1]);
    const labels = this.homeScreen.view().buttonLabels.filter((label) => label.startsWith('Add'));
    await this.homeScreen.press(labels[index]);

    const amountMl = this.reference.profile.quickAddMl[index + 1];
    const log = { amountMl, loggedAt: new Date(this.getNowMs()).toISOString() };
    this.reference[Platform.OS === 'ios' ? 'unreadLogs' : 'logs'].push(log);
    if (Platform.OS === 'android') this.checkPlannedRange();
  }

  private checkPlannedRange() {
    const pending = this.services.notifier.listPendingNotifications();
    const renewal = pending.find(({ target }) => target === 'renewal');
    expect(pending).toHaveLength(renewal ? 64 : 0);
    this.rangeEndMs = renewal ? Date.parse(renewal.fireAt) : Infinity;
  }

  private async pause(durationMin: number) {
    const startMs = this.getNowMs();
    const endMs = (Math.floor(startMs / MINUTE_MS) + durationMin) * MINUTE_MS + 20_000;
    this.services.clock.setNow(new Date(endMs));
    const delivered = this.services.notifier.takeDeliveredNotifications().map(toDueReminder);
    const due = listDueReminders(this.reference, startMs, endMs);

    const fired = delivered.filter(({ target }) => target !== 'renewal').map(formatReminder);
    const isExpected = (reminder) =>
      reminder.fireAtMs < this.rangeEndMs || fired.includes(formatReminder(reminder));
    const expected = due.filter(isExpected);
    expect(fired.sort()).toEqual(
      expected
        .filter(({ isRemoved }) => !isRemoved)
        .map(formatReminder)
        .sort(),
    );

    const lastNudge = expected.findLast(({ target }) => target === 'smartWater');
    this.reference.lastNudgeMs = lastNudge?.fireAtMs ?? this.reference.lastNudgeMs;
    delivered.forEach(({ target }) => this.deliveredTargets.add(target));
    await jest.advanceTimersByTimeAsync(200);
    if (this.stopApp) this.checkPlannedRange();
  }
}
