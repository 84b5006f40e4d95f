import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';

interface DeleteButtonProps {
  label: string;
  /** The title and message of the confirmation. */
  title: string;
  message: string;
  onDelete: () => void;
}

/** A header button for a deletion that cannot be undone, so it asks first. */
export function DeleteButton({ label, title, message, onDelete }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        hue="danger"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
