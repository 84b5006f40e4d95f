export { SupplementsScreen as default } from '@/features/supplements/screens/SupplementsScreen';
