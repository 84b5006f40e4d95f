import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';

interface PinWidgetButtonProps {
  requestPin: () => Promise<boolean>;
}

export function PinWidgetButton({ requestPin }: PinWidgetButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isRefused, setIsRefused] = useState(false);

  async function handlePress(): Promise<void> {
    const isAccepted = await requestPin().catch(() => false);
    setIsRefused(!isAccepted);
  }

  return (
    <>
      <FieldError message={isRefused ? t('widgets.page.pinUnsupported') : null} />
      <Button title={t('widgets.page.pin')} icon="add" onPress={handlePress} />
    </>
  );
}
