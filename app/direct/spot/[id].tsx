import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SpotDirectScreen } from '@/features/direct/DirectScreen';

export default function SpotDirectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SpotDirectScreen id={id} />;
}
