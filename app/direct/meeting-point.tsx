export { MeetingPointDirectScreen as default } from '@/features/direct/DirectScreen';
