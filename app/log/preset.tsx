export { PresetSheet as default } from '@/features/logging/screens/PresetSheet';
