import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderSetting, TimeOfDay } from '@/domain/model';
import { validateFixedTimes } from '@/domain/validation';
import { FixedTimesField } from '@/shared/components/FixedTimesField';
import { Footnote } from '@/shared/components/Footnote';
import { Group } from '@/shared/components/Group';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { updateReminderSetting } from '@/store/reminderActions';

import { WaterIntervalField } from './WaterIntervalField';

const MODES = {
  water: ['off', 'smart', 'fixed', 'interval'],
  protein: ['off', 'fixed'],
} as const;
const DEFAULT_FIXED_TIME = '12:00';
const DEFAULT_INTERVAL_MIN = 120;

interface ReminderSettingGroupProps {
  target: ReminderSetting['target'];
  /** Shown in smart mode. */
  smartContent?: ReactNode;
}

/** The mode of one target and that mode's settings. Each valid change is saved at once. */
export function ReminderSettingGroup({
  target,
  smartContent,
}: ReminderSettingGroupProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const setting = useStoreState((state) => state.reminderSettings[target]);
  /** Fixed times that are on screen but cannot be saved. */
  const [invalidTimes, setInvalidTimes] = useState<TimeOfDay[] | null>(null);
  const mode = invalidTimes ? 'fixed' : setting.mode;
  const intervalMin = setting.intervalMin ?? DEFAULT_INTERVAL_MIN;

  function changeFixedTimes(fixedTimes: TimeOfDay[]): void {
    const isValid = validateFixedTimes(fixedTimes, 1) === null;
    setInvalidTimes(isValid ? null : fixedTimes);
    if (isValid) updateReminderSetting(store, target, { mode: 'fixed', fixedTimes });
  }

  function changeMode(newMode: ReminderSetting['mode']): void {
    if (newMode === 'fixed') return changeFixedTimes(setting.fixedTimes);
    setInvalidTimes(null);
    updateReminderSetting(store, target, {
      mode: newMode,
      ...(newMode === 'interval' && { intervalMin }),
    });
  }

  return (
    <Group title={t(`common.${target}`)}>
      <SegmentedControl<ReminderSetting['mode']>
        label={t(`reminders.modeLabel.${target}`)}
        options={MODES[target]}
        value={mode}
        getOptionLabel={(option) => t(`common.reminderMode.${option}`)}
        onChange={changeMode}
      />
      {mode === 'smart' && smartContent}
      {mode === 'interval' && <WaterIntervalField initialIntervalMin={intervalMin} />}
      {mode === 'fixed' && (
        <>
          <FixedTimesField
            times={invalidTimes ?? setting.fixedTimes}
            minCount={1}
            defaultTime={DEFAULT_FIXED_TIME}
            onChange={changeFixedTimes}
          />
          <Footnote text={t(`reminders.note.${invalidTimes ? 'fixedNotSaved' : 'fixed'}`)} />
        </>
      )}
    </Group>
  );
}
