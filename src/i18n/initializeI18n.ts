import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { common } from './en/common';
import { history } from './en/history';
import { insights } from './en/insights';
import { logging } from './en/logging';
import { onboarding } from './en/onboarding';
import { profile } from './en/profile';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { supplements } from './en/supplements';
import { today } from './en/today';
import { widgets } from './en/widgets';

const translation = {
  common,
  history,
  insights,
  logging,
  onboarding,
  profile,
  reminders,
  settings,
  supplements,
  today,
  widgets,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export function initializeI18n(): void {
  if (i18next.isInitialized) return;
  void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // Strings are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
}
