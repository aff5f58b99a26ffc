export { RecoveryScreen as ErrorBoundary } from '@/features/shell/RecoveryScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';
