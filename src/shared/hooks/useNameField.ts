import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { normalizeText, validateText } from '@/domain/validation';

export interface NameField {
  text: string;
  /** The trimmed text, or null while it is invalid. An empty optional field gives ''. */
  value: string | null;
  errorMessage: string | null;
  isDirty: boolean;
  setText: (text: string) => void;
  /** Shows the error of a required field that was left empty. */
  revealError: () => void;
}

/** Holds and validates a name or a label. */
export function useNameField(initialText: string, presence: 'required' | 'optional'): NameField {
  const { t } = useTranslation();
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? initialText;
  const textError = validateText(text);
  const error = textError === 'empty' && presence === 'optional' ? null : textError;

  return {
    text,
    value: error ? null : normalizeText(text),
    errorMessage:
      error && editedText !== null
        ? t(`common.textError.${error}`, { max: MAX_TEXT_LENGTH })
        : null,
    isDirty: text !== initialText,
    setText: setEditedText,
    revealError: () => setEditedText(text),
  };
}
