export { CreateCrewScreen as default } from '@/features/home/CreateCrewScreen';
