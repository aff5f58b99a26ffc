export { MeetingPointScreen as default } from '@/features/meeting-point/MeetingPointScreen';
