import { createPaceChartModel } from './paceChartModel';

const LATE_HOURS = { wakeTime: '12:00', sleepTime: '04:00' };

const toMs = (time) => new Date(`2027-01-14T${time}`).getTime();

function createModel({
  hours = { wakeTime: '07:00', sleepTime: '23:00' },
  now = '15:00',
  logs = {},
  nextNudgeMs = null,
}) {
  const waterLogs = Object.entries(logs).map(([time, amountMl]) => ({
    loggedAt: new Date(toMs(time)).toISOString(),
    amountMl,
  }));
  const waterMl = waterLogs.reduce((sum, { amountMl }) => sum + amountMl, 0);
  const summary = { day: '2027-01-14', waterLogs, waterMl, waterGoalMl: 2000 };
  return createPaceChartModel({ hours, summary, nowMs: toMs(now), nextNudgeMs });
}

test('each log is a step, and the line ends at the current time', () => {
  expect(createModel({ logs: { '11:00': 500 } }).intakeLine).toEqual([
    { x: 0, y: 0 },
    { x: 0.25, y: 0 },
    { x: 0.25, y: 0.25 },
    { x: 0.5, y: 0.25 },
  ]);
});

test('the nudge is level with the current total', () => {
  const model = createModel({ logs: { '11:00': 1000 }, nextNudgeMs: toMs('19:00') });
  expect(model.nudgePoint).toEqual({ x: 0.75, y: 0.5 });
});

test('a total above the goal scales the pace line down', () => {
  const model = createModel({ logs: { '10:00': 2000, '11:00': 2000 } });
  expect(model.paceLine[1]).toEqual({ x: 1, y: 0.5 });
});

test('a time outside waking hours is drawn at the edge', () => {
  expect(createModel({ now: '23:30' }).currentPoint.x).toBe(1);
});

test('with sleep after midnight, the pace line starts with the night’s share', () => {
  expect(createModel({ hours: LATE_HOURS })).toMatchObject({
    endsAt: 'midnight',
    paceLine: [
      { x: 0, y: 0.25 },
      { x: 1, y: 1 },
    ],
  });
});

test('between midnight and sleep, a nudge after waking is not drawn', () => {
  const model = createModel({ hours: LATE_HOURS, now: '03:45', nextNudgeMs: toMs('12:30') });
  expect(model).toMatchObject({ startsAt: 'midnight', nudgePoint: null });
});
