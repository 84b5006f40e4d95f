export { ProteinSheet as default } from '@/features/logging/screens/ProteinSheet';
