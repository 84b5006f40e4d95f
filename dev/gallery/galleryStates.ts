import type { ScenarioName } from '../scenarios/scenarios';

export interface GalleryState {
  title: string;
  path: string;
  scenario: ScenarioName;
  /** Further query parameters of the preview. */
  query?: Record<string, string>;
  /** `Label` presses the control whose label starts with it, and `Label=text` fills a field. */
  steps?: string[];
}

const today = { path: '/', scenario: 'typical' } as const;
const onboarding = { path: '/', scenario: 'empty' } as const;
const supplements = { path: '/supplements', scenario: 'typical' } as const;
const reminders = { path: '/reminders', scenario: 'typical' } as const;
const history = { path: '/history', scenario: 'typical' } as const;
const insights = { path: '/insights', scenario: 'typical' } as const;
const settings = { path: '/settings', scenario: 'typical' } as const;
const US_CLOCK = { clock: '12' };

export const GALLERY_SECTIONS: Record<string, GalleryState[]> = {
  Onboarding: [
    { ...onboarding, title: 'Welcome' },
    { ...onboarding, title: 'About you', steps: ['Get started'] },
    { ...onboarding, title: 'Invalid weight', steps: ['Get started', 'Weight=7'] },
    { ...onboarding, title: 'Your day', steps: ['Get started', 'Continue'] },
    { ...onboarding, title: 'Goals', steps: ['Get started', 'Continue', 'Continue'] },
  ],
  Today: [
    { ...today, title: 'On pace, with Undo', steps: ['Add 250'] },
    { ...today, title: 'Behind', scenario: 'behind' },
    { ...today, title: 'Goal reached', query: { now: '2027-01-14T22:40' } },
    { ...today, title: 'First day', scenario: 'onboarded', query: { now: '2027-01-14T07:20' } },
    {
      ...today,
      title: 'Night, reminders blocked',
      query: { now: '2027-01-14T05:00', permission: 'denied' },
    },
    { ...today, title: 'Athlete in oz', scenario: 'athlete', query: US_CLOCK },
    { ...today, title: 'Overfull', scenario: 'overfull' },
    { ...today, title: 'Protein off', scenario: 'water-only' },
  ],
  Sheets: [
    { ...today, title: 'Water', steps: ['Other amount', 'Amount=675'] },
    { ...today, title: 'Invalid water', steps: ['Other amount', 'Amount=2400'] },
    { ...today, title: 'Discard question', steps: ['Other amount', 'Amount=675', 'Close'] },
    { ...today, title: 'Protein', steps: ['Protein', 'Amount=30'] },
    { ...today, title: 'Protein without presets', scenario: 'onboarded', steps: ['Protein'] },
    {
      ...today,
      title: 'Editing presets',
      scenario: 'overfull',
      steps: ['Protein', 'Edit presets'],
    },
    { ...today, title: 'Preset', steps: ['Protein', 'Edit presets', 'Edit Whey'] },
    {
      ...today,
      title: 'Forgotten dose',
      path: '/log/dose',
      scenario: 'overfull',
      query: { day: '2027-01-11' },
    },
    { ...history, title: 'Editing a log', steps: ['Water, 13:13'] },
  ],
  Supplements: [
    { ...supplements, title: 'List' },
    { ...supplements, title: 'Empty', scenario: 'onboarded' },
    { ...supplements, title: 'Overfull', scenario: 'overfull', query: US_CLOCK },
    { ...supplements, title: 'Extra dose', steps: ['Take Vitamin D'] },
    { ...supplements, title: 'New, with errors', steps: ['New supplement', 'Save'] },
    { ...supplements, title: 'Unit picker', steps: ['New supplement', 'Unit'] },
    { ...supplements, title: 'Too few times', steps: ['Omega-3', 'Remove 18:00'] },
    { ...supplements, title: 'Interval', steps: ['Omega-3', 'Interval'] },
    { ...supplements, title: 'Delete question', steps: ['Omega-3', 'Delete supplement'] },
  ],
  Reminders: [
    { ...reminders, title: 'Smart' },
    { ...reminders, title: 'Smart in oz', scenario: 'athlete', query: US_CLOCK },
    { ...reminders, title: 'Goal met', scenario: 'overfull' },
    { ...reminders, title: 'Fixed', steps: ['Fixed'] },
    { ...reminders, title: 'Invalid interval', steps: ['Interval', 'Remind me every=5'] },
    { ...reminders, title: 'Muted', steps: ['Mute today'] },
    { ...reminders, title: 'Denied', query: { permission: 'denied' } },
    { ...reminders, title: 'Not yet asked', query: { permission: 'undetermined' } },
  ],
  History: [
    { ...history, title: 'List' },
    { ...history, title: 'Overfull', scenario: 'overfull', query: US_CLOCK },
    { ...history, title: 'Empty', scenario: 'onboarded' },
    { ...history, title: 'No matches', scenario: 'water-only', steps: ['Supplements'] },
    { ...history, title: 'Week', steps: ['Week'] },
    { ...history, title: 'Month', steps: ['Month'] },
    { ...history, title: 'First month', scenario: 'onboarded', steps: ['Month'] },
    { ...history, title: 'Add an entry', steps: ['Add an entry'] },
  ],
  Insights: [
    { ...insights, title: 'This week' },
    { ...insights, title: 'Last week in oz', scenario: 'athlete', steps: ['Previous week'] },
    { ...insights, title: 'Overfull', scenario: 'overfull' },
    { ...insights, title: 'Water only', scenario: 'water-only' },
    { ...insights, title: 'First day', scenario: 'onboarded' },
    { ...insights, title: 'Week without logs', scenario: 'lapsed' },
  ],
  Settings: [
    { ...settings, title: 'Settings' },
    { ...settings, title: 'Profile', scenario: 'athlete', steps: ['Profile'] },
    { ...settings, title: 'New suggestion', steps: ['Profile', 'Weight=80', 'Save'] },
    { ...settings, title: 'Goals', steps: ['Goals'] },
    { ...settings, title: 'Quick add', steps: ['Quick add'] },
    { ...settings, title: 'Widgets on iOS', steps: ['Widgets'] },
    { ...settings, title: 'Widgets on Android', query: { os: 'android' }, steps: ['Widgets'] },
    { ...settings, title: 'Delete question', steps: ['Delete all data'] },
  ],
  Faults: [
    { ...today, title: 'Full disk', query: { fault: 'diskFull' }, steps: ['Add 250'] },
    { ...today, title: 'Restored file', query: { fault: 'corrupt' } },
    { ...today, title: 'Unreadable file', query: { fault: 'unreadable' } },
    { ...today, title: 'Newer version', query: { fault: 'newerVersion' } },
    { ...today, title: 'Render error', query: { fault: 'renderError' } },
  ],
};

/** Returns the preview URL of `state`, on a Thursday afternoon unless the state sets a time. */
export function createStateUrl(state: GalleryState, theme: string, fontScale: number): string {
  const { scenario } = state;
  const query = new URLSearchParams({
    now: '2027-01-14T14:10',
    scenario,
    theme,
    fontScale: String(fontScale),
    ...state.query,
  });
  state.steps?.forEach((step) => query.append('step', step));
  return `${state.path}?${query}`;
}
