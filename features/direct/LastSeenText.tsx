import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import type { MemberSummary } from '@/features/shared/useMemberSummary';

/** "seen now", "seen 12 min ago" or "stale 32 min". */
export function LastSeenText({ summary }: { summary: MemberSummary }): ReactElement {
  const { t } = useTranslation('direct');
  const { lastSeen, tone, textTone } = summary;
  return (
    <Text tone={textTone} align="center" isTabular>
      {tone === 'stale' ? lastSeen : t('seen', { age: lastSeen })}
    </Text>
  );
}
