import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { LogChange } from '@/store/appStore';
import { undoLastChange } from '@/store/logActions';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { describeLogChange } from '../helpers/describeLogChange';
import { useAnimatedValue } from '../hooks/useAnimatedValue';
import { useHaptics } from '../hooks/useHaptics';
import { useStoreState } from '../hooks/useStoreState';
import { useAppTheme } from '../providers/AppThemeProvider';
import { useRuntime } from '../providers/RuntimeProvider';
import { RADIUS, SPACE } from '../theme/metrics';

const ENTRY_DISTANCE = 12;

interface UndoToastProps {
  position: 'top' | 'bottom';
}

/** Shows the store's last change on the focused tab, for as long as it can be undone. */
export function UndoToast({ position }: UndoToastProps): ReactNode {
  const isFocused = useIsFocused();
  const change = useStoreState((state) => (isFocused ? state.lastChange : null));
  return change && <ToastContent change={change} position={position} />;
}

function ToastContent({ change, position }: UndoToastProps & { change: LogChange }): ReactNode {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { palette } = useAppTheme();
  const playHaptic = useHaptics();
  const message = useStoreState((state) => describeLogChange(change, state));
  const entryOffset = useAnimatedValue(0, position === 'top' ? -ENTRY_DISTANCE : ENTRY_DISTANCE);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: entryOffset.get() }] }));

  // `change` is a dependency so that a repeated message is announced again.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [change, message]);

  function undoChange(): void {
    playHaptic('light');
    undoLastChange(store);
  }

  return (
    <Animated.View
      role="status"
      style={[styles.toast, styles[position], { backgroundColor: palette.foreground }, entryStyle]}
    >
      <Icon name="checkmark-circle" color={palette.inverse} />
      <AppText
        variant="label"
        tone="inverse"
        numberOfLines={2}
        maxScale={1.3}
        style={styles.message}
      >
        {message}
      </AppText>
      <Touchable label={t('common.undo')} onPress={undoChange} style={styles.undo}>
        <AppText variant="bodyStrong" tone="inverse" maxScale={1.3}>
          {t('common.undo')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingLeft: SPACE.gutter,
    borderRadius: RADIUS.control,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)',
  },
  top: { top: SPACE.xs, bottom: 6, left: SPACE.gap, right: SPACE.gap },
  bottom: { bottom: SPACE.sm },
  message: { flex: 1 },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 18 },
});
