import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStore } from '@/contexts/ServicesContext';

import { HomeScreen } from './HomeScreen';
import { RejoinScreen } from './RejoinScreen';

export function StartScreen(): ReactElement {
  const status = useAppStore('session', (session) => session.status);
  if (status === 'in-crew') return <Redirect href="/map" />;
  return status === 'rejoin-required' ? <RejoinScreen /> : <HomeScreen />;
}
