import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DayKey } from '@/domain/model';
import type { PeriodUnit } from '@/domain/periods';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { useDaySummaries } from '@/shared/hooks/useDaySummaries';
import { SPACE } from '@/shared/theme/metrics';

import { CalendarCard } from './CalendarCard';
import { LogList } from './LogList';
import { createListItems } from '../helpers/listItems';

interface CalendarViewProps {
  unit: PeriodUnit;
  selectedDay: DayKey;
  onSelect: (day: DayKey) => void;
  onAdd: () => void;
}

/** A calendar, and the logs of its selected day. */
export function CalendarView({ unit, selectedDay, onSelect, onAdd }: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const summaries = useDaySummaries({ firstDay: selectedDay, lastDay: selectedDay });
  const summary = summaries?.[0];
  const logs = [...(summary?.logs ?? [])].reverse();

  const footer = (
    <Card style={[styles.footer, logs.length > 0 && styles.belowLogs]}>
      {logs.length === 0 && (
        <AppText tone="secondary" isCentered style={styles.message}>
          {t(summary ? 'history.calendar.emptyDay' : 'history.calendar.emptyDayBeforeFirstUse')}
        </AppText>
      )}
      <Button title={t('history.add.toDay')} icon="add" variant="plain" onPress={onAdd} />
    </Card>
  );

  return (
    <LogList
      items={summaries ? createListItems({ day: selectedDay, logs }) : []}
      header={<CalendarCard unit={unit} selectedDay={selectedDay} onSelect={onSelect} />}
      footer={summaries && footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { padding: SPACE.xs },
  belowLogs: { marginTop: SPACE.gap },
  message: { paddingHorizontal: SPACE.gap, paddingTop: SPACE.gutter },
});
