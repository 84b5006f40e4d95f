import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeForWidget } from '@/domain/widgetSummary';
import { Group } from '@/shared/components/Group';
import { ItemRow } from '@/shared/components/ItemRow';
import { RowCard } from '@/shared/components/RowCard';
import { StackPage } from '@/shared/components/StackPage';
import { describeWidget } from '@/shared/helpers/describeWidget';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';
import { useRuntime } from '@/shared/providers/RuntimeProvider';

import { AddWidgetSteps } from '../components/AddWidgetSteps';
import { PinWidgetButton } from '../components/PinWidgetButton';
import { WidgetShowcase } from '../components/WidgetShowcase';

export function WidgetsScreen(): ReactNode {
  const { t } = useTranslation();
  const { requestPin } = useRuntime().services.widgetStore;
  const formatters = useFormatters();
  const months = useStoreState((state) => state.months);
  const initialGoals = useStoreState((state) => state.initialGoals);
  const profile = useStoreState((state) => state.profile);
  const today = useStoreState((state) => state.today);
  const summary = summarizeForWidget({ months, initialGoals }, profile, today);
  const first = formatters.formatVolume(summary.buttonAmountsMl[0], summary.unit);
  const second = formatters.formatVolume(summary.buttonAmountsMl[1], summary.unit);

  return (
    <StackPage
      title={t('widgets.page.title')}
      footer={requestPin && <PinWidgetButton requestPin={requestPin} />}
    >
      <WidgetShowcase face={describeWidget(summary, formatters)} />
      <RowCard>
        <ItemRow
          icon="water"
          hue="water"
          title={t('widgets.page.amounts')}
          subtitle={t('widgets.page.amountPair', { first, second })}
          hasChevron
          onPress={() => router.push('/settings/quick-add')}
        />
      </RowCard>
      <Group title={t('widgets.page.howToAdd')}>
        <AddWidgetSteps platform={requestPin ? 'android' : 'ios'} />
      </Group>
    </StackPage>
  );
}
