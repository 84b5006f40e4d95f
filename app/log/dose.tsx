export { DoseSheet as default } from '@/features/logging/screens/DoseSheet';
