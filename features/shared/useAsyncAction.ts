import { useCallback, useRef, useState } from 'react';

import type { ErrorText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { getErrorCode, type AppErrorCode } from '@/lib/appError';

import { useErrorText } from './useErrorText';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Does nothing while an earlier run is pending. */
  run(...args: Args): void;
  isPending: boolean;
  /** The failure of the latest run. */
  error: ErrorText | null;
  errorCode: AppErrorCode | null;
  clearError(): void;
}

/** Tracks the progress and failure of `action`. What follows a success belongs inside `action`. */
export function useAsyncAction<Args extends unknown[] = []>(
  action: (...args: Args) => unknown,
): AsyncAction<Args> {
  const services = useServices();
  const getErrorText = useErrorText();
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);
  // A second tap can arrive before the render that disables the control.
  const isPendingRef = useRef(false);
  const clearError = useCallback(() => setErrorCode(null), []);

  async function runAction(args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorCode(null);
    try {
      await action(...args);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unknown') services.reportError('screen-action', error);
      setErrorCode(code);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...args) => void runAction(args),
    isPending,
    error: errorCode && getErrorText(errorCode),
    errorCode,
    clearError,
  };
}
