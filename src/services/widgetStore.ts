import type { WidgetSummary } from '@/domain/widgetSummary';
import type { WidgetTap } from '@/domain/widgetTaps';
import type { LocaleSettings } from '@/i18n/formatters';
import type { AppState } from '@/store/appStore';

/** Everything that the app hands to the widgets. */
export interface WidgetContent extends Pick<AppState, 'formatters' | 'hasSaveFailed'> {
  summary: WidgetSummary;
  locale: LocaleSettings;
  /** The taps with these ids are already reflected in `summary`. */
  importedLogIds: string[];
}

/** The data that the home screen widgets share with the app. */
export interface WidgetStore {
  /** False where a write from the background could erase a concurrent tap. */
  isWritableInBackground: boolean;
  /** Returns the taps that no `write` has dropped yet. */
  readTaps(): Promise<WidgetTap[]>;
  /** Stores a tap that was delivered to the app. Absent where the widget stores its taps itself. */
  appendTap?(tap: WidgetTap): Promise<void>;
  /** Replaces the content and the taps, and redraws. `content` is null before onboarding. */
  write(content: WidgetContent | null, taps: WidgetTap[]): Promise<void>;
  /** Removes the content and every tap. */
  clear(): Promise<void>;
  /**
   * Opens the launcher's prompt to add the widget, and resolves to false when the launcher has
   * none. Null on a platform without such prompts.
   */
  requestPin: (() => Promise<boolean>) | null;
}
