export { WaterSheet as default } from '@/features/logging/screens/WaterSheet';
