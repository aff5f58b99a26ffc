import type { CrashReport } from '@/adapters';
import { getErrorCode } from '@/lib/appError';

const MAX_STACK_FRAMES = 20;

/** Leaves out the error's message, which can quote a name, a coordinate or a key. */
export function buildCrashReport(operation: string, error: unknown): CrashReport {
  if (!(error instanceof Error)) {
    return { operation, errorName: typeof error, errorCode: 'unknown', stackFrames: [] };
  }
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at '))
    .slice(0, MAX_STACK_FRAMES);
  return { operation, errorName: error.name, errorCode: getErrorCode(error), stackFrames };
}
