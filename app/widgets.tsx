export { WidgetsScreen as default } from '@/features/widgets/screens/WidgetsScreen';
