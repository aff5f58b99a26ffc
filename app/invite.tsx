export { InviteScreen as default } from '@/features/invitation/InviteScreen';
