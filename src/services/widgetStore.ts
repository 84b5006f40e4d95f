/** The data that the home screen widgets share with the app. */
export interface WidgetStore {
  /** Removes the summary and every log that has not been imported. */
  clear(): Promise<void>;
}
