export { HoursStepScreen as default } from '@/features/onboarding/screens/HoursStepScreen';
