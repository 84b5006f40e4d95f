import type { ProteinPreset } from '@/domain/model';

import type { AppStore } from './appStore';

export function addPreset(store: AppStore, fields: Omit<ProteinPreset, 'id'>): void {
  const preset = { ...fields, id: store.services.createId() };
  store.setState(({ presets }) => ({ presets: [...presets, preset] }));
}

export function updatePreset(store: AppStore, preset: ProteinPreset): void {
  store.setState(({ presets }) => ({
    presets: presets.map((other) => (other.id === preset.id ? preset : other)),
  }));
}

export function deletePreset(store: AppStore, id: string): void {
  store.setState(({ presets }) => ({ presets: presets.filter((preset) => preset.id !== id) }));
}
