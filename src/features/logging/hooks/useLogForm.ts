import type { ReactNode } from 'react';

import type { IntakeLog } from '@/domain/model';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import type { NumericField } from '@/shared/hooks/useNumericField';
import { useRuntime } from '@/shared/providers/RuntimeProvider';
import { deleteLog, saveLog } from '@/store/logActions';

import { type LogTime, useLogTime } from './useLogTime';

export interface LogForm {
  logTime: LogTime;
  isSaveBlocked: boolean;
  discardDialog: ReactNode;
  /** Saves `log` and closes the sheet. When a log is being edited, `log` replaces it. */
  submit: (log: IntakeLog) => void;
  /** Undefined for a new log. */
  deleteEditedLog: (() => void) | undefined;
}

/** What every log sheet shares: the time, the discard question, saving and deleting. */
export function useLogForm(
  editedLog: IntakeLog | undefined,
  fields: Pick<NumericField, 'isDirty' | 'errorMessage'>[],
): LogForm {
  const { store } = useRuntime();
  const logTime = useLogTime(editedLog);
  const isDirty = logTime.isDirty || fields.some((field) => field.isDirty);
  const { discardDialog, saveAndClose } = useDiscardGuard(isDirty);

  return {
    logTime,
    isSaveBlocked: logTime.isInFuture || fields.some((field) => field.errorMessage !== null),
    discardDialog,
    submit(log) {
      if (logTime.isInFuture) return;
      saveAndClose(() => saveLog(store, editedLog ? { ...log, id: editedLog.id } : log));
    },
    deleteEditedLog: editedLog && (() => saveAndClose(() => deleteLog(store, editedLog))),
  };
}
