export { LocationExplanationScreen as default } from '@/features/join/LocationExplanationScreen';
