import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { StackPage } from '@/shared/components/StackPage';
import { StorageBanner } from '@/shared/components/StorageBanner';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { RADIUS, SPACE } from '@/shared/theme/metrics';
import type { ProfileChanges } from '@/store/profileActions';

import { SkipButton } from './SkipButton';

const STEPS = [1, 2, 3] as const;

interface StepPageProps {
  step: (typeof STEPS)[number];
  title: string;
  subtitle: string;
  /** The answers of the earlier steps, which Skip keeps. */
  completedAnswers?: ProfileChanges;
  /** Null while a field is invalid. */
  onContinue: (() => void) | null;
  children: ReactNode;
}

export function StepPage({
  step,
  title,
  subtitle,
  completedAnswers,
  onContinue,
  children,
}: StepPageProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();

  const progress = (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.step', { step, total: STEPS.length })}
      style={styles.progress}
    >
      {STEPS.map((otherStep) => (
        <View
          key={otherStep}
          style={[
            styles.segment,
            { backgroundColor: otherStep <= step ? palette.foreground : palette.outline },
          ]}
        />
      ))}
    </View>
  );
  const continueButton = (
    <Button
      title={t(step === STEPS.length ? 'onboarding.finish' : 'onboarding.continue')}
      isDisabled={onContinue === null}
      onPress={() => onContinue?.()}
    />
  );
  return (
    <StackPage
      title={progress}
      headerAction={<SkipButton completedAnswers={completedAnswers} />}
      footer={continueButton}
    >
      <StorageBanner />
      <View style={styles.heading}>
        <AppText role="heading" variant="tabTitle">
          {title}
        </AppText>
        <AppText tone="secondary">{subtitle}</AppText>
      </View>
      {children}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 5, paddingHorizontal: SPACE.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
  heading: { gap: SPACE.xs },
});
