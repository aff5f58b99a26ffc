export { resolveSystemPath as redirectSystemPath } from '@/features/shell/resolveSystemPath';
