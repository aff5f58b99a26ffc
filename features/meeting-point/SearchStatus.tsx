import warningIcon from '@iconify-icons/uil/exclamation-triangle';
import keyboardIcon from '@iconify-icons/uil/keyboard';
import noResultsIcon from '@iconify-icons/uil/search-minus';
import offlineIcon from '@iconify-icons/uil/wifi-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useAnnouncement } from '@/components/ui';
import { MAX_SEARCH_QUERY_LENGTH } from '@/packages/shared';

import { SearchMessage } from './SearchMessage';
import { SearchSkeleton } from './SearchSkeleton';
import type { SearchState } from './usePlaceSearch';

interface SearchStatusProps {
  state: SearchState;
  onRetry(): void;
}

/** What the list shows while it has no rows. */
export function SearchStatus({ state, onRetry }: SearchStatusProps): ReactElement | null {
  const { t } = useTranslation(['meetingPoint', 'common']);
  const resultCount = state.kind === 'results' ? state.places.length : 0;
  useAnnouncement(resultCount > 0 ? t('search.resultCount', { count: resultCount }) : null);

  switch (state.kind) {
    case 'empty':
    case 'coordinates':
      return null;
    case 'loading':
      return <SearchSkeleton />;
    case 'typing':
    case 'offline':
      return (
        <SearchMessage
          icon={state.kind === 'typing' ? keyboardIcon : offlineIcon}
          title={t(`search.${state.kind}.title`)}
          body={t(`search.${state.kind}.body`)}
        />
      );
    case 'rejected':
      return (
        <SearchMessage
          icon={warningIcon}
          title={t(`search.rejected.${state.reason}.title`)}
          body={t(`search.rejected.${state.reason}.body`, { maxLength: MAX_SEARCH_QUERY_LENGTH })}
        />
      );
    case 'failure':
      return (
        <SearchMessage
          icon={warningIcon}
          title={t('search.failure.title')}
          body={t('search.failure.body')}
        >
          <Button label={t('common:tryAgain')} variant="filled" isSmall onPress={onRetry} />
        </SearchMessage>
      );
    case 'results':
      return resultCount > 0 ? null : (
        <SearchMessage
          icon={noResultsIcon}
          title={t('search.noResults.title')}
          body={t('search.noResults.body')}
        />
      );
  }
}
