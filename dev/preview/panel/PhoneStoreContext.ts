import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PhoneState, PhoneStore } from '../phone/phoneStore';

export const PhoneStoreContext = createContext<PhoneStore | null>(null);

export function usePhone(): [PhoneState, (changes: Partial<PhoneState>) => void] {
  const store = use(PhoneStoreContext);
  if (!store) throw new Error('usePhone was called outside PhoneStoreContext');
  return [useStore(store), store.setState];
}
