import type { AppRuntime } from '@/services/appRuntime';
import type { WidgetStore } from '@/services/widgetStore';

export function createNativeWidgetStore(): WidgetStore {
  return { async clear() {} };
}

export function registerWidgetTask(_runtime: AppRuntime): void {}
