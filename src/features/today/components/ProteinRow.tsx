import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '@/domain/daySummary';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { ProgressRing } from '@/shared/components/ProgressRing';
import { Tally } from '@/shared/components/Tally';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';

import { ProgressRow, RING_DIMENSIONS } from './ProgressRow';

interface ProteinRowProps {
  summary: DaySummary;
}

export function ProteinRow({ summary: { proteinG, proteinGoalG } }: ProteinRowProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { formatAmount, formatNumber } = useFormatters();
  const total = formatNumber(proteinG);
  const goal = formatAmount(proteinGoalG, 'g');
  const caption =
    proteinG >= proteinGoalG
      ? t('today.goalReached')
      : t('today.toGo', { amount: formatAmount(proteinGoalG - proteinG, 'g') });

  return (
    <ProgressRow
      ring={
        <ProgressRing {...RING_DIMENSIONS} progress={proteinG / proteinGoalG} hue="protein">
          <Icon name="barbell" size={23} color={palette.protein.fill} />
        </ProgressRing>
      }
      headline={<Tally current={total} target={goal} />}
      caption={caption}
      label={[t('common.protein'), t('today.progress', { total, goal }), caption].join(', ')}
      action={
        <Button
          title={t('common.protein')}
          icon="add"
          variant="tinted"
          hue="protein"
          isCompact
          onPress={() => router.navigate('/log/protein')}
        />
      }
    />
  );
}
