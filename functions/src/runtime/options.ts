import { FUNCTIONS_REGION } from '@/packages/shared';

/** `maxInstances` bounds the bill. One instance serves 80 requests at a time. */
export const FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  maxInstances: 20,
  memory: '512MiB',
} as const;
