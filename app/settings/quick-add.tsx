export { QuickAddAmountsScreen as default } from '@/features/settings/screens/QuickAddAmountsScreen';
