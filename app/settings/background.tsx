export { BackgroundSharingScreen as default } from '@/features/settings/BackgroundSharingScreen';
