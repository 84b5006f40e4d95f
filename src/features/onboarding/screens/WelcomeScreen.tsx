import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { StorageBanner } from '@/shared/components/StorageBanner';
import { WaterVessel } from '@/shared/components/vessel/WaterVessel';
import { useAppTheme } from '@/shared/providers/AppThemeProvider';
import { SPACE } from '@/shared/theme/metrics';

import { SkipButton } from '../components/SkipButton';

/** The share of the window's height that the vessel takes. */
const VESSEL_HEIGHT_RATIO = 0.35;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const vesselHeight = Math.round(useWindowDimensions().height * VESSEL_HEIGHT_RATIO);

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <SkipButton />
        </View>
        <StorageBanner />
        <View style={styles.introduction}>
          <WaterVessel level={0.68} height={vesselHeight} background="page" />
          <AppText role="heading" variant="hero" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText tone="secondary" isCentered style={styles.tagline}>
            {t('onboarding.tagline')}
          </AppText>
        </View>
        <View style={styles.privacy}>
          <Icon name="lock-closed" size={14} color={palette.secondary} />
          <AppText variant="caption" tone="secondary" style={styles.privacyText}>
            {t('onboarding.privacy')}
          </AppText>
        </View>
      </ScrollView>
      <Button
        title={t('onboarding.getStarted')}
        onPress={() => router.navigate('/onboarding/body')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { alignItems: 'flex-end', marginRight: -SPACE.sm, paddingTop: 6 },
  content: { flexGrow: 1, gap: SPACE.gap, paddingHorizontal: SPACE.gutter },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACE.gutter,
  },
  name: { marginTop: SPACE.lg },
  tagline: { maxWidth: 320 },
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
  button: { marginHorizontal: SPACE.gutter, marginVertical: SPACE.gap },
});
