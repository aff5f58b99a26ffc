import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/contexts/ServicesContext';
import { useMemberSummary } from '@/features/shared/useMemberSummary';
import { ThemeProvider } from '@/theme';

import type { DirectTarget } from './directState';
import { DirectView } from './DirectView';
import { MissingTargetView } from './MissingTargetView';

interface DirectScreenProps {
  kind: DirectTarget['kind'] | 'own-member';
  /** Null if the target does not exist, or no longer does. */
  target: DirectTarget | null;
}

function DirectScreen({ kind, target }: DirectScreenProps): ReactElement {
  const [lastKnownName, setLastKnownName] = useState(target?.name ?? null);
  if (target && target.name !== lastKnownName) setLastKnownName(target.name);

  return (
    <ThemeProvider scheme="dark">
      {target ? (
        <DirectView target={target} />
      ) : (
        <MissingTargetView kind={kind} formerName={lastKnownName} />
      )}
    </ThemeProvider>
  );
}

export function MemberDirectScreen({ uid }: { uid: string }): ReactElement {
  const summary = useMemberSummary(uid);
  const isMember = useAppStore('crew', ({ members }) => Object.hasOwn(members, uid));
  if (summary.isOwn) return <DirectScreen kind="own-member" target={null} />;

  const { name, position } = summary;
  const target: DirectTarget = { kind: 'member', uid, name, position, summary };
  return <DirectScreen key={uid} kind="member" target={isMember ? target : null} />;
}

export function MeetingPointDirectScreen(): ReactElement {
  const { t } = useTranslation('map');
  const meetingPoint = useAppStore('crew', (crew) => crew.meetingPoint);
  const target: DirectTarget | null = meetingPoint && {
    kind: 'meeting-point',
    name: meetingPoint.label || t('meetingPoint.name'),
    position: { ...meetingPoint, accuracyM: 0 },
  };
  return <DirectScreen kind="meeting-point" target={target} />;
}

export function SpotDirectScreen({ id }: { id: string }): ReactElement {
  const spot = useAppStore('personal', ({ spots }) => spots.find((spot) => spot.id === id) ?? null);
  const target: DirectTarget | null = spot && {
    kind: 'spot',
    name: spot.label,
    position: { ...spot, accuracyM: 0 },
  };
  return <DirectScreen key={id} kind="spot" target={target} />;
}
