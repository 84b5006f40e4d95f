import { type ReactNode, useEffect, useState } from 'react';

import type { ScheduledNotification } from '@/domain/scheduledNotification';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/domain/timeOfDay';
import type { NotificationPermission } from '@/services/notifier';

import { PERMISSIONS } from './previewOptions';
import { Select } from './Select';
import type { FakeServices } from '../fakes/createFakeServices';

const POLL_INTERVAL_MS = 250;
const CLOCK_STEPS_MIN = { '+30 min': 30, '+3 h': 180, '+1 day': MINUTES_PER_DAY };
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

interface DeviceStatus {
  now: Date;
  permission: NotificationPermission;
  pending: ScheduledNotification[];
  presented: ScheduledNotification[];
}

function readStatus({ clock, notifier }: FakeServices): DeviceStatus {
  return {
    now: clock.getNow(),
    permission: notifier.permission,
    pending: notifier.listPendingNotifications(),
    presented: notifier.listPresentedNotifications(),
  };
}

interface DeviceControlsProps {
  services: FakeServices;
}

function setPermission(
  { notifier, lifecycle }: FakeServices,
  permission: NotificationPermission,
): void {
  notifier.permission = permission;
  // On a phone the user changes it in the system settings, and then returns to the app.
  lifecycle.setActive(false);
  lifecycle.setActive(true);
}

/** The clock, the notification permission and the notifications of the fake phone. */
export function DeviceControls({ services }: DeviceControlsProps): ReactNode {
  const [status, setStatus] = useState(() => readStatus(services));
  useEffect(() => {
    const timer = setInterval(() => setStatus(readStatus(services)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  function advanceClock(minutes: number): void {
    services.clock.setNow(new Date(services.clock.getNow().getTime() + minutes * MS_PER_MINUTE));
  }

  function sendResponse(notification: ScheduledNotification, isActionPressed: boolean): void {
    void services.notifier.dismiss(notification.id);
    services.notifier.sendResponse({ notification, isActionPressed });
  }

  const describeNotification = ({ fireAt, title, body }: ScheduledNotification): ReactNode => (
    <>
      <time>{TIME_FORMAT.format(new Date(fireAt))}</time>
      <span>
        <b>{title}</b> {body}
      </span>
    </>
  );
  return (
    <>
      <section>
        <h2>Clock: {TIME_FORMAT.format(status.now)}</h2>
        {Object.entries(CLOCK_STEPS_MIN).map(([title, minutes]) => (
          <button key={title} className="control" onClick={() => advanceClock(minutes)}>
            {title}
          </button>
        ))}
      </section>
      <section>
        <h2>
          Notifications: {status.presented.length} delivered, {status.pending.length} pending
        </h2>
        <Select
          label="Permission"
          options={PERMISSIONS}
          value={status.permission}
          onChange={(permission) => setPermission(services, permission)}
        />
        <ul>
          {status.presented.map((notification) => (
            <li key={notification.id}>
              {describeNotification(notification)}
              <button className="control" onClick={() => sendResponse(notification, false)}>
                Open
              </button>
              {notification.actionTitle && (
                <button className="control" onClick={() => sendResponse(notification, true)}>
                  {notification.actionTitle}
                </button>
              )}
            </li>
          ))}
          {status.pending.map((notification) => (
            <li key={notification.id}>{describeNotification(notification)}</li>
          ))}
        </ul>
      </section>
    </>
  );
}
