import { createContext, use } from 'react';

import type { NativeViews } from '@/adapters';

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const views = use(NativeViewsContext);
  if (!views) throw new Error('useNativeViews was called outside NativeViewsContext');
  return views;
}
