import buildingIcon from '@iconify-icons/uil/building';
import checkIcon from '@iconify-icons/uil/check';
import crosshairIcon from '@iconify-icons/uil/crosshair';
import homeIcon from '@iconify-icons/uil/home';
import mapMarkerIcon from '@iconify-icons/uil/map-marker';
import musicIcon from '@iconify-icons/uil/music';
import treesIcon from '@iconify-icons/uil/trees';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Text, type IconSource } from '@/components/ui';
import { joinLabels } from '@/features/shared/memberSummary';
import { useIsLargeText } from '@/features/shared/useIsLargeText';
import { useOwnDistanceLabel } from '@/features/shared/useOwnDistanceLabel';

import type { Candidate } from './candidate';

const ICONS: Record<Candidate['kind'], IconSource> = {
  'festival-ground': musicIcon,
  'concert-hall': musicIcon,
  arena: mapMarkerIcon,
  stadium: mapMarkerIcon,
  park: treesIcon,
  town: buildingIcon,
  address: homeIcon,
  coordinates: crosshairIcon,
};

export interface CandidateSelection {
  selectedId: string | undefined;
  onSelect(candidate: Candidate): void;
}

export function CandidateRow({
  candidate,
  selectedId,
  onSelect,
}: CandidateSelection & { candidate: Candidate }): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const distanceLabel = useOwnDistanceLabel(candidate.coordinates);
  const isLargeText = useIsLargeText();
  const isSelected = candidate.id === selectedId;
  const spokenParts = [
    candidate.name,
    candidate.detail,
    distanceLabel,
    isSelected && t('search.selected'),
  ];

  return (
    <ListRow
      title={candidate.name}
      subtitle={isLargeText ? joinLabels([candidate.detail, distanceLabel]) : candidate.detail}
      leading={
        <IconTile
          icon={isSelected ? checkIcon : ICONS[candidate.kind]}
          tint={isSelected ? 'accent' : 'neutral'}
        />
      }
      trailing={
        !isLargeText && (
          <Text variant="subline" tone="secondary" isTabular>
            {distanceLabel}
          </Text>
        )
      }
      hasDivider
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(candidate)}
    />
  );
}
