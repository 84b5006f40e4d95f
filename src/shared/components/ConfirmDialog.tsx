import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { SPACE } from '../theme/metrics';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called after a confirmation and after a cancellation. */
  onClose: () => void;
}

/** A yes or no question, open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <AppText tone="secondary">{message}</AppText>
      <View style={styles.actions}>
        <Button
          title={confirmLabel}
          hue={isDestructive ? 'danger' : 'neutral'}
          onPress={handleConfirm}
        />
        <Button title={cancelLabel ?? t('common.cancel')} variant="tinted" onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.sm, marginTop: SPACE.sm },
});
