import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLogInstant } from '@/domain/logs';
import type { IntakeLog } from '@/domain/model';
import { Card } from '@/shared/components/Card';
import { LOG_TYPE_ICONS } from '@/shared/components/Icon';
import { ItemRow } from '@/shared/components/ItemRow';
import { getSupplementName } from '@/shared/helpers/describeLogChange';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';

import { LOG_ROUTES } from '../helpers/logRoutes';

interface LogRowProps {
  log: IntakeLog;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a day's card. Each row is its own list item, so a long day is virtualised too. */
export function LogRow({ log, isFirst, isLast }: LogRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const unit = useStoreState((state) => state.profile.unitVolume);
  const supplements = useStoreState((state) => state.supplements);

  function describeLog(): { title: string; value: string } {
    switch (log.type) {
      case 'water':
        return { title: t('common.water'), value: formatters.formatVolume(log.amountMl, unit) };
      case 'protein':
        return {
          title: log.label ?? t('common.protein'),
          value: formatters.formatAmount(log.grams, 'g'),
        };
      case 'dose':
        return {
          title: getSupplementName(supplements, log.supplementId),
          value: formatters.formatDose(log),
        };
    }
  }

  const time = formatters.formatTime(getLogInstant(log));
  const isFromWidget = log.type === 'water' && log.source === 'widget';
  return (
    <Card style={[styles.slice, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      <ItemRow
        {...describeLog()}
        icon={LOG_TYPE_ICONS[log.type]}
        hue={log.type}
        subtitle={isFromWidget ? t('history.widgetTime', { time }) : time}
        valueTone={log.type}
        onPress={() => router.push({ pathname: LOG_ROUTES[log.type], params: { id: log.id } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  slice: { padding: 0 },
  // The padding replaces the border: FlashList ignores a one-pixel difference in row height.
  openTop: { paddingTop: 1, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  // The bottom border stays, as the divider.
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
