import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Goals } from '@/domain/model';
import { suggestGoals } from '@/domain/profile';
import { ItemRow } from '@/shared/components/ItemRow';
import { RowCard } from '@/shared/components/RowCard';
import { useFormatters } from '@/shared/hooks/useFormatters';
import { useStoreState } from '@/shared/hooks/useStoreState';

import { describeGoals } from '../helpers/describeGoals';

interface GoalSuggestionProps {
  isProteinOn: boolean;
  onUse: (goals: Goals) => void;
}

export function GoalSuggestion({ isProteinOn, onUse }: GoalSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { weightKg, unitWeight, activity, unitVolume } = useStoreState((state) => state.profile);

  if (weightKg === null) {
    return (
      <RowCard>
        <ItemRow
          icon="sparkles-outline"
          title={t('settings.goalsPage.noWeightTitle')}
          subtitle={t('settings.goalsPage.noWeightHint')}
          hasChevron
          onPress={() => router.navigate('/settings/profile')}
        />
      </RowCard>
    );
  }

  const goals = suggestGoals(weightKg, activity);
  return (
    <RowCard>
      <ItemRow
        icon="sparkles-outline"
        title={describeGoals(
          isProteinOn ? goals : { ...goals, proteinGoalG: 0 },
          unitVolume,
          formatters,
        )}
        subtitle={t(`profile.suggestedFor.${activity}`, {
          weight: formatters.formatWeight(weightKg, unitWeight),
        })}
        value={t('settings.goalsPage.use')}
        valueTone="water"
        onPress={() => onUse(goals)}
      />
    </RowCard>
  );
}
