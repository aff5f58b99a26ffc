export { LightScreen as default } from '@/features/light/LightScreen';
