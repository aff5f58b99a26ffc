import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A screen that was opened directly has no history, and goes to `/` instead. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
