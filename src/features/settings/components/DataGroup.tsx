import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components/AppText';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { FieldError } from '@/shared/components/FieldError';
import { Group } from '@/shared/components/Group';
import { ItemRow } from '@/shared/components/ItemRow';
import { RowCard } from '@/shared/components/RowCard';
import { useRuntime } from '@/shared/providers/RuntimeProvider';

import appConfig from '../../../../app.json';

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const { deleteAllData } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);

  return (
    <Group title={t('settings.data.heading')}>
      <RowCard>
        <ItemRow
          icon="lock-closed-outline"
          title={t('settings.data.privacyTitle')}
          subtitle={t('settings.data.privacy')}
        />
        <ItemRow
          icon="trash-outline"
          hue="danger"
          title={t('settings.data.delete')}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      <FieldError message={hasDeletionFailed ? t('settings.data.deleteError') : null} />
      <AppText variant="caption" tone="secondary" isCentered>
        {t('settings.data.version', { version: appConfig.expo.version })}
      </AppText>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.data.deleteTitle')}
          message={t('settings.data.deleteMessage')}
          confirmLabel={t('settings.data.deleteConfirm')}
          isDestructive
          onConfirm={() => void deleteAllData().catch(() => setHasDeletionFailed(true))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Group>
  );
}
