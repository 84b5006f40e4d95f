import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components/ConfirmDialog';

interface DiscardGuard {
  /** Render this anywhere in the form. */
  discardDialog: ReactNode;
  /**
   * Runs `save` and closes the route without asking, unless `save` returns false. Calls after a
   * successful one do nothing, so a double tap on Save saves once.
   */
  saveAndClose: (save: () => boolean | void) => void;
}

/** Asks before the route closes with unsaved input, by button, gesture or Android back. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function saveAndClose(save: () => boolean | void): void {
    if (isSavedRef.current || save() === false) return;
    isSavedRef.current = true;
    router.back();
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, saveAndClose };
}
