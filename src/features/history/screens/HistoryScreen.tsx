import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSameYear } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import { IconButton } from '@/shared/components/IconButton';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TabPage } from '@/shared/components/TabPage';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useUsageRange } from '@/shared/hooks/useUsageRange';
import { SPACE } from '@/shared/theme/metrics';

import { AddLogDialog } from '../components/AddLogDialog';
import { CalendarView } from '../components/CalendarView';
import { ListView } from '../components/ListView';

const VIEWS = ['list', 'week', 'month'] as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { firstDay: firstUseDay, lastDay: today } = useUsageRange();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [isAdding, setIsAdding] = useState(false);
  // Null selects today, and keeps doing so after midnight.
  const [pastDay, setPastDay] = useState<DayKey | null>(null);

  const sinceFormat = isSameYear(firstUseDay, today) ? 'dayMonth' : 'dayMonthYear';
  const openAddDialog = (): void => setIsAdding(true);

  return (
    <TabPage
      title={t('common.tabs.history')}
      subtitle={t('history.since', { day: formatters.formatDay(firstUseDay, sinceFormat) })}
      headerActions={
        <IconButton
          icon="add"
          variant="solid"
          label={t('history.add.action')}
          onPress={openAddDialog}
        />
      }
    >
      <View style={styles.views}>
        <SegmentedControl
          label={t('history.viewLabel')}
          options={VIEWS}
          value={view}
          getOptionLabel={(option) => t(`history.view.${option}`)}
          onChange={setView}
        />
      </View>
      {view === 'list' ? (
        <ListView onAdd={openAddDialog} />
      ) : (
        <CalendarView
          key={view}
          unit={view}
          selectedDay={pastDay ?? today}
          onSelect={(day) => setPastDay(day < today ? day : null)}
          onAdd={openAddDialog}
        />
      )}
      {isAdding && (
        <AddLogDialog day={view === 'list' ? null : pastDay} onClose={() => setIsAdding(false)} />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
});
