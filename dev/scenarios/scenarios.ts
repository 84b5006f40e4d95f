import type { DayPattern } from './generateLogs';
import {
  ATHLETE_PROFILE,
  ATHLETE_SUPPLEMENTS,
  LONG_PRESETS,
  OVERFULL_SUPPLEMENTS,
  SAMPLE_PRESETS,
  SAMPLE_PROFILE,
  SAMPLE_SUPPLEMENTS,
} from './sampleData';
import { type Scenario, writeScenarioFiles } from './writeScenarioFiles';
import type { FakeServices } from '../fakes/createFakeServices';

/** Repeats backwards from today. The first seven meet the goal, which gives a six-day streak. */
const WATER_RATIOS = [1, 1.1, 1, 1.1, 1, 1.2, 1, 0.6, 0.85, 1, 1.1, 0.35, 1, 0.75, 1.1, 1, 0.85];

function getTypicalPattern(daysAgo: number): DayPattern {
  return {
    waterLogCount: 8,
    waterRatio: WATER_RATIOS[daysAgo % WATER_RATIOS.length] ?? 1,
    proteinLogCount: daysAgo % 4 === 2 ? 2 : 3,
    skippedSupplementIndex: daysAgo % 5 === 2 ? 3 : undefined,
  };
}

const TYPICAL: Scenario = {
  profile: SAMPLE_PROFILE,
  presets: SAMPLE_PRESETS,
  supplements: SAMPLE_SUPPLEMENTS,
  dayCount: 74,
  getDayPattern: getTypicalPattern,
};

/** 25 logs a day, with every water goal met. */
function createUnbrokenScenario(dayCount: number): Scenario {
  const pattern = { waterLogCount: 16, waterRatio: 1, proteinLogCount: 4 };
  return { ...TYPICAL, dayCount, getDayPattern: () => pattern };
}

const SCENARIOS = {
  empty: null,
  onboarded: { ...TYPICAL, presets: [], supplements: [], dayCount: 1, getDayPattern: () => null },
  typical: TYPICAL,
  behind: {
    ...TYPICAL,
    getDayPattern: (daysAgo) => ({
      ...getTypicalPattern(daysAgo),
      ...(daysAgo === 0 && { waterRatio: 0.5 }),
    }),
  },
  lapsed: {
    ...TYPICAL,
    getDayPattern: (daysAgo) => (daysAgo < 14 ? null : getTypicalPattern(daysAgo)),
  },
  'water-only': {
    ...TYPICAL,
    profile: { ...SAMPLE_PROFILE, proteinGoalG: 0 },
    presets: [],
    supplements: [],
  },
  athlete: {
    ...TYPICAL,
    profile: ATHLETE_PROFILE,
    presets: LONG_PRESETS,
    supplements: ATHLETE_SUPPLEMENTS,
  },
  overfull: {
    ...TYPICAL,
    profile: {
      ...SAMPLE_PROFILE,
      waterGoalMl: 10_000,
      proteinGoalG: 120,
      quickAddMl: [750, 1250, 2000],
    },
    presets: LONG_PRESETS,
    supplements: OVERFULL_SUPPLEMENTS,
    dayCount: 120,
    getDayPattern: () => ({ waterLogCount: 32, waterRatio: 6, proteinLogCount: 18 }),
  },
  'one-month': createUnbrokenScenario(31),
  'one-year': createUnbrokenScenario(365),
  'ten-years': createUnbrokenScenario(3653),
} satisfies Record<string, Scenario | null>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export function isScenarioName(name: string | null): name is ScenarioName {
  return SCENARIO_NAMES.some((scenarioName) => scenarioName === name);
}

/** Fills the fake services with the scenario's data, relative to the fake clock. */
export function applyScenario(services: FakeServices, name: ScenarioName): void {
  const scenario: Scenario | null = SCENARIOS[name];
  if (!scenario) return;
  services.notifier.permission = 'granted';
  writeScenarioFiles(services, scenario);
}
