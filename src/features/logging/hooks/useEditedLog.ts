import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { findLog } from '@/domain/history';
import { filterLogsByType } from '@/domain/logs';
import type { IntakeLog, LogType } from '@/domain/model';
import { useRuntime } from '@/shared/providers/RuntimeProvider';

/** Returns the log that the route's `id` names, as it was when the sheet opened. */
export function useEditedLog<Type extends LogType>(
  type: Type,
): Extract<IntakeLog, { type: Type }> | undefined {
  const { store } = useRuntime();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [editedLog] = useState(() => {
    const log = id ? findLog(store.getState().months, id) : undefined;
    return log && filterLogsByType([log], type)[0];
  });
  return editedLog;
}
