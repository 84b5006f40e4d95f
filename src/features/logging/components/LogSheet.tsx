import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { SheetPage } from '@/shared/components/SheetPage';

import { LogTimeFields } from './LogTimeFields';
import type { LogForm } from '../hooks/useLogForm';

interface LogSheetProps {
  title: string;
  form: LogForm;
  onSave: () => void;
  /** The fields above the date and time. */
  children: ReactNode;
}

export function LogSheet({ title, form, onSave, children }: LogSheetProps): ReactNode {
  const { t } = useTranslation();
  const deleteButton = form.deleteEditedLog && (
    <IconButton
      icon="trash-outline"
      hue="danger"
      label={t('common.delete')}
      onPress={form.deleteEditedLog}
    />
  );
  return (
    <SheetPage
      title={title}
      headerAction={deleteButton}
      footer={<Button title={t('common.save')} isDisabled={form.isSaveBlocked} onPress={onSave} />}
    >
      {children}
      <LogTimeFields logTime={form.logTime} />
      {form.discardDialog}
    </SheetPage>
  );
}
