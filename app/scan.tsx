export { ScannerScreen as default } from '@/features/join/ScannerScreen';
