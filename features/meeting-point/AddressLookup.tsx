import searchIcon from '@iconify-icons/uil/search-alt';
import noResultsIcon from '@iconify-icons/uil/search-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorBanner, IconTile, ListRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncAction } from '@/features/shared/useAsyncAction';
import { useTheme } from '@/theme';

import { createAddressCandidate, type Candidate } from './candidate';
import { CandidateRow, type CandidateSelection } from './CandidateRow';
import { SearchMessage } from './SearchMessage';

/** Sends `address` to the phone's geocoder, on a tap only. Give it a `key` of `address`. */
export function AddressLookup({
  address,
  ...selection
}: CandidateSelection & { address: string }): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const { colors } = useTheme();
  const { search, device } = useServices();
  const [candidates, setCandidates] = useState<Candidate[] | null>(null);
  const lookup = useAsyncAction(async () => {
    const matches = await search.geocodeAddress(address);
    setCandidates(matches.map((coordinates) => createAddressCandidate(address, coordinates)));
  });

  if (candidates?.length === 0) {
    return (
      <SearchMessage
        icon={noResultsIcon}
        title={t('address.notFound.title')}
        body={t('address.notFound.body')}
      />
    );
  }
  if (candidates) {
    return (
      <>
        {candidates.map((candidate) => (
          <CandidateRow key={candidate.id} candidate={candidate} {...selection} />
        ))}
      </>
    );
  }
  return (
    <>
      <ListRow
        title={t('address.lookUp')}
        subtitle={t(`address.recipient.${device.appInfo.platform}`)}
        leading={<IconTile icon={searchIcon} />}
        trailing={
          lookup.isPending ? (
            <ActivityIndicator aria-label={t('search.loading')} color={colors.accentText} />
          ) : undefined
        }
        onPress={lookup.run}
      />
      <ErrorBanner error={lookup.error} />
    </>
  );
}
