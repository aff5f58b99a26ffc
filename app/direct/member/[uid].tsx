import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberDirectScreen } from '@/features/direct/DirectScreen';

export default function MemberDirectRoute(): ReactElement {
  const { uid } = useLocalSearchParams<{ uid: string }>();
  return <MemberDirectScreen uid={uid} />;
}
