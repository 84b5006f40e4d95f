import { createContext, type ReactNode, use, useState } from 'react';

import type { Goals, Profile } from '@/domain/model';
import { DEFAULT_PROFILE } from '@/domain/profile';
import { convertToKg } from '@/domain/weight';
import { useStoreState } from '@/shared/hooks/useStoreState';

type Answers = Pick<
  Profile,
  'unitWeight' | 'unitVolume' | 'activity' | 'wakeTime' | 'sleepTime'
> & {
  weightKg: number;
};

interface AnswersState {
  answers: Answers;
  updateAnswers: (changes: Partial<Answers>) => void;
  /** Null while the suggested goals apply. */
  editedGoals: Goals | null;
  setEditedGoals: (goals: Goals) => void;
}

const AnswersContext = createContext<AnswersState | null>(null);

interface AnswersProviderProps {
  children: ReactNode;
}

/** Holds the answers of the earlier steps. Nothing is stored until onboarding ends. */
export function AnswersProvider({ children }: AnswersProviderProps): ReactNode {
  const usesUsUnits = useStoreState((state) => state.deviceSettings.usesUsUnits);
  const { unitVolume, activity, wakeTime, sleepTime } = DEFAULT_PROFILE;
  const [answers, setAnswers] = useState<Answers>({
    weightKg: usesUsUnits ? convertToKg(155, 'lb') : 70,
    unitWeight: usesUsUnits ? 'lb' : 'kg',
    unitVolume,
    activity,
    wakeTime,
    sleepTime,
  });
  const [editedGoals, setEditedGoals] = useState<Goals | null>(null);
  const updateAnswers = (changes: Partial<Answers>): void => setAnswers({ ...answers, ...changes });
  return (
    <AnswersContext value={{ answers, updateAnswers, editedGoals, setEditedGoals }}>
      {children}
    </AnswersContext>
  );
}

export function useAnswers(): AnswersState {
  const state = use(AnswersContext);
  if (!state) throw new Error('useAnswers must be called inside AnswersProvider');
  return state;
}
