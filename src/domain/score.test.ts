import { updateProfile } from '@/store/profileActions';

import {
  calculateAdherence,
  calculateCompletion,
  calculateScoreParts,
  calculateWeeklyScore,
  findBestDay,
} from './score';
import { recordUsage } from '../../test/support/recordUsage';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';

function createDays({
  waterMl = 0,
  proteinG = 0,
  proteinGoalG = 100,
  takenCount = 0,
  dueCount = 0,
}) {
  const usage = recordUsage(`${MONDAY}T07:00`, { proteinGoalG });
  const supplement = dueCount > 0 && usage.addSupplement({ dosesPerDay: dueCount });
  if (waterMl > 0) usage.logWater(`${MONDAY}T08:00`, waterMl);
  if (proteinG > 0) usage.logProtein(`${MONDAY}T08:00`, proteinG);
  for (let index = 0; index < takenCount; index += 1) usage.logDose(`${MONDAY}T08:00`, supplement);
  return usage.summarizeDays(MONDAY, MONDAY);
}

describe('calculateWeeklyScore', () => {
  it.each([
    ['water 0.5 with all three parts', { waterMl: 2000, dueCount: 1 }, 50],
    ['protein 0.25 with all three parts', { proteinG: 100, dueCount: 1 }, 25],
    ['adherence 0.25 with all three parts', { takenCount: 1, dueCount: 1 }, 25],
    ['water 2/3 without supplements', { waterMl: 2000 }, 67],
    ['protein 1/3 without supplements', { proteinG: 100 }, 33],
    ['adherence 1/3 with protein off', { proteinGoalG: 0, takenCount: 1, dueCount: 1 }, 33],
    ['water 1 when it is the only part', { proteinGoalG: 0, waterMl: 2000 }, 100],
  ])('weights %s', (_title, intake, expectedScore) => {
    expect(calculateWeeklyScore(createDays(intake))).toBe(expectedScore);
  });

  it('returns 99 when a goal is missed by less than the rounding', () => {
    expect(calculateWeeklyScore(createDays({ waterMl: 1995, proteinG: 100 }))).toBe(99);
  });

  it('does not carry a surplus over to another day', () => {
    const usage = recordUsage(`${MONDAY}T07:00`, { waterGoalMl: 1000, proteinGoalG: 0 });
    usage.logWater(`${MONDAY}T08:00`, 2000);
    expect(calculateWeeklyScore(usage.summarizeDays(MONDAY, TUESDAY))).toBe(50);
  });
});

describe('calculateScoreParts', () => {
  it('caps extra doses per supplement', () => {
    const usage = recordUsage(`${MONDAY}T07:00`);
    const supplementA = usage.addSupplement({ name: 'A' });
    usage.addSupplement({ name: 'B' });
    usage.logDose(`${MONDAY}T08:00`, supplementA);
    usage.logDose(`${MONDAY}T09:00`, supplementA);
    const parts = calculateScoreParts(usage.summarizeDays(MONDAY, MONDAY));
    expect(parts).toContainEqual({ type: 'dose', ratio: 0.5 });
  });

  it('counts a supplement as due from the day it was added', () => {
    const usage = recordUsage(`${MONDAY}T07:00`);
    usage.setNow(`${WEDNESDAY}T07:00`);
    usage.logDose(`${WEDNESDAY}T08:00`, usage.addSupplement());
    const parts = calculateScoreParts(usage.summarizeDays(MONDAY, WEDNESDAY));
    expect(parts).toContainEqual({ type: 'dose', ratio: 1 });
  });

  it('averages protein over the days that had a protein goal', () => {
    const usage = recordUsage(`${MONDAY}T07:00`);
    usage.logProtein(`${MONDAY}T08:00`, 80);
    usage.setNow(`${TUESDAY}T07:00`);
    updateProfile(usage.store, { proteinGoalG: 0 });
    const parts = calculateScoreParts(usage.summarizeDays(MONDAY, TUESDAY));
    expect(parts).toContainEqual({ type: 'protein', ratio: 0.8 });
  });
});

describe('calculateCompletion', () => {
  it('applies the score formula to one day', () => {
    const [day] = createDays({ waterMl: 1000, proteinG: 100, takenCount: 1, dueCount: 2 });
    expect(calculateCompletion(day)).toBe(0.625);
  });
});

describe('findBestDay', () => {
  function findBestOf(amountsMl: Record<string, number>) {
    const usage = recordUsage(`${MONDAY}T07:00`);
    Object.entries(amountsMl).forEach(([day, amountMl]) =>
      usage.logWater(`${day}T08:00`, amountMl),
    );
    return findBestDay(usage.summarizeDays(MONDAY, WEDNESDAY));
  }

  it('returns the day with the highest completion', () => {
    expect(findBestOf({ [MONDAY]: 900, [TUESDAY]: 500 })).toBe(MONDAY);
  });

  it('returns the later day of a tie', () => {
    expect(findBestOf({ [MONDAY]: 900, [TUESDAY]: 900, [WEDNESDAY]: 500 })).toBe(TUESDAY);
  });

  it('returns null for a week without logs', () => {
    expect(findBestOf({})).toBeNull();
  });
});

describe('calculateAdherence', () => {
  it('caps extra doses per day', () => {
    const usage = recordUsage(`${MONDAY}T07:00`);
    const supplement = usage.addSupplement();
    usage.logDose(`${MONDAY}T08:00`, supplement);
    usage.logDose(`${MONDAY}T09:00`, supplement);
    expect(calculateAdherence(usage.summarizeDays(MONDAY, TUESDAY))).toEqual([
      { supplementId: supplement.id, takenCount: 1, dueCount: 2 },
    ]);
  });
});
