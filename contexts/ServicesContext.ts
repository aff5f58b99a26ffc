import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/types';
import type { StoreStates } from '@/stores/createStores';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

/** Re-renders when the selected value changes. Wrap a selector that builds a value in `useShallow`. */
export function useAppStore<Name extends keyof StoreStates, Value>(
  name: Name,
  selectValue: (state: StoreStates[Name]) => Value,
): Value {
  const store: StoreApi<StoreStates[Name]> = useServices().stores[name];
  return useStore(store, selectValue);
}
