import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui';

import { CompassProvider } from '../CompassContext';
import { MemberRow } from '../sheet/MemberRow';
import { useFriendUids } from '../sheet/useFriendUids';

interface ClusterSheetProps {
  uids: string[];
  onClose(): void;
}

export function ClusterSheet({ uids, onClose }: ClusterSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const sortedUids = useFriendUids().filter((uid) => uids.includes(uid));

  // The sheet renders in a portal, outside the Map's provider.
  return (
    <Sheet isOpen title={t('cluster.title', { count: sortedUids.length })} onClose={onClose}>
      <CompassProvider>
        <View>
          {sortedUids.map((uid) => (
            <MemberRow key={uid} uid={uid} onOpen={onClose} />
          ))}
        </View>
      </CompassProvider>
    </Sheet>
  );
}
