export { DailyGoalsScreen as default } from '@/features/settings/screens/DailyGoalsScreen';
