import fileIcon from '@iconify-icons/uil/file-alt';
import moonIcon from '@iconify-icons/uil/moon';
import penIcon from '@iconify-icons/uil/pen';
import shieldIcon from '@iconify-icons/uil/shield-check';
import trashIcon from '@iconify-icons/uil/trash-alt';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListRow, Screen, Text } from '@/components/ui';
import { useAppStore, useServices } from '@/contexts/ServicesContext';
import { MemberAvatar } from '@/features/shared/MemberAvatar';
import { useGoBack } from '@/features/shared/useGoBack';
import { useOwnMember } from '@/features/shared/useOwnMember';

import { AppearanceSheet } from './AppearanceSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { PermissionsSection } from './PermissionsSection';
import { SettingsSection } from './SettingsSection';

type SheetName = 'display-name' | 'appearance' | 'delete-account';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const { version } = useServices().device.appInfo;
  const ownMember = useOwnMember();
  const isInCrew = useAppStore('session', ({ status }) => status === 'in-crew');
  const appearance = useAppStore('profile', (profile) => profile.appearance);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  return (
    <Screen title={t('title')} onBack={goBack}>
      {isInCrew && ownMember && (
        <SettingsSection>
          <ListRow
            leading={<MemberAvatar member={ownMember} />}
            title={ownMember.displayName ?? t('common:member.unnamed')}
            subtitle={t('name.title')}
            trailing={<Icon icon={penIcon} />}
            onPress={() => setSheetName('display-name')}
          />
        </SettingsSection>
      )}
      <PermissionsSection />
      <SettingsSection heading={t('sections.app')}>
        <ListRow
          hasDivider
          leading={<IconTile icon={moonIcon} />}
          title={t('appearance.title')}
          subtitle={t(`appearance.${appearance}`)}
          onPress={() => setSheetName('appearance')}
        />
        <ListRow
          hasDivider
          leading={<IconTile icon={shieldIcon} />}
          title={t('privacy.title')}
          subtitle={t('privacy.hint')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          leading={<IconTile icon={fileIcon} />}
          title={t('licenses.title')}
          subtitle={t('licenses.hint')}
          onPress={() => router.navigate('/settings/licenses')}
        />
      </SettingsSection>
      <SettingsSection heading={t('sections.account')}>
        <ListRow
          leading={<IconTile icon={trashIcon} tint="destructive" />}
          title={t('deleteAccount.action')}
          titleTone="destructive"
          subtitle={t('deleteAccount.hint')}
          trailing={null}
          onPress={() => setSheetName('delete-account')}
        />
      </SettingsSection>
      <Text variant="label" tone="secondary" align="center">
        {t('version', { version })}
      </Text>

      {sheetName === 'display-name' && ownMember && (
        <DisplayNameSheet currentName={ownMember.displayName ?? ''} onClose={closeSheet} />
      )}
      {sheetName === 'appearance' && <AppearanceSheet onClose={closeSheet} />}
      {sheetName === 'delete-account' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
