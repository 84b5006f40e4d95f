export { GoalsStepScreen as default } from '@/features/onboarding/screens/GoalsStepScreen';
