import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/ServicesContext';

import { formatMemberName } from './memberText';

/** Null when `uid` is not a member of the crew. */
export function useMemberName(uid: string | null): string | null {
  const { t } = useTranslation();
  return useAppStore('crew', ({ members }) => {
    const member = uid === null ? undefined : members[uid];
    return member ? formatMemberName(t, member, members) : null;
  });
}
