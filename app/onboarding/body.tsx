export { BodyStepScreen as default } from '@/features/onboarding/screens/BodyStepScreen';
