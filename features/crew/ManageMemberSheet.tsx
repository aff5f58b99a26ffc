import starIcon from '@iconify-icons/uil/star';
import userMinusIcon from '@iconify-icons/uil/user-minus';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, ListRow, Sheet } from '@/components/ui';
import { OfflineNote } from '@/features/shared/OfflineNote';
import { useMemberName } from '@/features/shared/useMemberName';

import { MemberChangeSheet, type MemberChange } from './MemberChangeSheet';

interface ManageMemberSheetProps {
  uid: string;
  onClose(): void;
}

/** The organizer's controls for one member. It closes if that member leaves the crew. */
export function ManageMemberSheet({ uid, onClose }: ManageMemberSheetProps): ReactElement | null {
  const { t } = useTranslation('crew');
  const name = useMemberName(uid);
  const [change, setChange] = useState<MemberChange | null>(null);

  useEffect(() => {
    if (name === null) onClose();
  }, [name, onClose]);

  if (name === null) return null;
  if (change) return <MemberChangeSheet change={change} uid={uid} name={name} onClose={onClose} />;

  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <OfflineNote body={t('members.manageOffline')} />
      <View>
        <ListRow
          hasDivider
          leading={<IconTile icon={starIcon} />}
          title={t('transfer.action')}
          subtitle={t('transfer.hint')}
          onPress={() => setChange('transfer')}
        />
        <ListRow
          leading={<IconTile icon={userMinusIcon} tint="destructive" />}
          title={t('remove.action')}
          titleTone="destructive"
          subtitle={t('remove.hint')}
          onPress={() => setChange('remove')}
        />
      </View>
    </Sheet>
  );
}
