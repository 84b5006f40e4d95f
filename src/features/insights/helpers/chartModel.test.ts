import { convertGoalToMl, convertLogToMl } from '@/domain/volume';
import { updateProfile } from '@/store/profileActions';

import { createProteinChart, createWaterChart } from './chartModel';
import { recordUsage } from '../../../../test/support/recordUsage';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

function recordGoalChange() {
  const usage = recordUsage(`${MONDAY}T07:00`, { waterGoalMl: 1000 });
  usage.logWater(`${MONDAY}T08:00`, 1000);
  usage.logWater(`${TUESDAY}T08:00`, 1000);
  updateProfile(usage.store, { waterGoalMl: 4000, proteinGoalG: 0 });
  return usage.summarizeDays(MONDAY, TUESDAY);
}

describe('createWaterChart', () => {
  it('compares each bar with the goal of its own day', () => {
    expect(createWaterChart(recordGoalChange(), 'ml').bars).toMatchObject([
      { valueRatio: 0.25, goalRatio: 0.25, isGoalMet: true },
      { valueRatio: 0.25, goalRatio: 1, isGoalMet: false },
    ]);
  });

  it('has no common goal after a goal change', () => {
    expect(createWaterChart(recordGoalChange(), 'ml').commonGoal).toBeNull();
  });

  it('scales to the largest value when it exceeds the goal', () => {
    const usage = recordUsage(`${MONDAY}T07:00`, { waterGoalMl: 500 });
    usage.logWater(`${MONDAY}T08:00`, 2000);
    const [bar] = createWaterChart(usage.summarizeDays(MONDAY, MONDAY), 'ml').bars;
    expect(bar).toMatchObject({ valueRatio: 1, goalRatio: 0.25 });
  });

  it('includes a day without logs in the average', () => {
    const usage = recordUsage(`${MONDAY}T07:00`);
    usage.logWater(`${MONDAY}T08:00`, 1500);
    expect(createWaterChart(usage.summarizeDays(MONDAY, TUESDAY), 'ml').average).toBe(750);
  });

  it('adds the displayed values in oz', () => {
    const usage = recordUsage(`${MONDAY}T07:00`, { waterGoalMl: convertGoalToMl(64, 'oz') });
    for (let index = 0; index < 8; index += 1) {
      usage.logWater(`${MONDAY}T08:00`, convertLogToMl(8, 'oz'));
    }
    const [bar] = createWaterChart(usage.summarizeDays(MONDAY, MONDAY), 'oz').bars;
    expect(bar).toMatchObject({ value: 64, goal: 64, isGoalMet: true });
  });
});

describe('createProteinChart', () => {
  it('omits the days without a protein goal', () => {
    expect(createProteinChart(recordGoalChange()).bars.map((bar) => bar.day)).toEqual([MONDAY]);
  });

  it('returns null when no day had a protein goal', () => {
    expect(createProteinChart(recordGoalChange().slice(1))).toBeNull();
  });
});
