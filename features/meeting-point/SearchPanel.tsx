import angleLeftIcon from '@iconify-icons/uil/angle-left';
import { FlashList } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, IconButton, SearchField, Text } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useIsCompactWindow } from '@/features/shared/useIsCompactWindow';
import { useIsLargeText } from '@/features/shared/useIsLargeText';
import type { Coordinates } from '@/lib/model';
import { spacing } from '@/theme';

import { AddressLookup } from './AddressLookup';
import { createCoordinatesCandidate, createPlaceCandidate, type Candidate } from './candidate';
import { CandidateRow } from './CandidateRow';
import { PanelFooter } from './Panel';
import { SearchShortcuts } from './SearchShortcuts';
import { SearchStatus } from './SearchStatus';
import type { SearchStep } from './step';
import { usePlaceSearch, type SearchState } from './usePlaceSearch';

function listCandidates(state: SearchState, t: TFunction<'meetingPoint'>): Candidate[] {
  if (state.kind === 'coordinates') return [createCoordinatesCandidate(state.coordinates, t)];
  if (state.kind === 'results') return state.places.map((place) => createPlaceCandidate(place, t));
  return [];
}

interface SearchPanelProps {
  step: SearchStep;
  onChange(changes: Partial<SearchStep>): void;
  onPickLocation(coordinates: Coordinates, label: string): void;
  onBack(): void;
}

export function SearchPanel({
  step: { input, selection, isExpanded },
  onChange,
  onPickLocation,
  onBack,
}: SearchPanelProps): ReactElement {
  const { t } = useTranslation('meetingPoint');
  const services = useServices();
  const { state, retrySearch } = usePlaceSearch(input);
  const candidates = listCandidates(state, t);
  const isCompact = useIsCompactWindow();
  const isLargeText = useIsLargeText();
  const isListCrowded = selection !== null && (isCompact || isLargeText);
  const isTitleVisible = !isExpanded && !isListCrowded;
  const searchedText = 'text' in state ? state.text : null;

  function selectCandidate(candidate: Candidate): void {
    Keyboard.dismiss();
    onChange({ selection: candidate, isExpanded: false });
    if (searchedText === null) return;
    // A history entry that cannot be saved must not interrupt the selection.
    services.search
      .addHistoryEntry(searchedText)
      .catch((error: unknown) => services.reportError('add-history-entry', error));
  }

  function changeInput(text: string): void {
    onChange({ input: text, selection: null });
  }

  const rowProps = { selectedId: selection?.id, onSelect: selectCandidate };
  const listHeader =
    state.kind === 'empty' ? (
      <SearchShortcuts onPickLocation={onPickLocation} onPickText={changeInput} />
    ) : (
      <SearchStatus state={state} onRetry={retrySearch} />
    );
  const listFooter = (
    <>
      {searchedText && <AddressLookup key={searchedText} address={searchedText} {...rowProps} />}
      {candidates.some(({ kind }) => kind === 'town') && (
        <Text variant="caption" tone="secondary" style={styles.credit}>
          {t('search.credit')}
        </Text>
      )}
    </>
  );

  return (
    <>
      {isTitleVisible && (
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          {t('search.title')}
        </Text>
      )}
      <View style={[styles.fieldRow, isExpanded && styles.expandedFieldRow]}>
        {isExpanded && <IconButton icon={angleLeftIcon} label={t('showMap')} onPress={onBack} />}
        <View style={styles.fill}>
          <SearchField
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            value={input}
            onChangeText={changeInput}
            onFocus={() => onChange({ isExpanded: true })}
          />
        </View>
      </View>
      <View style={styles.fill}>
        <FlashList
          data={candidates}
          extraData={selection}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CandidateRow candidate={item} {...rowProps} />}
          ListHeaderComponent={listHeader}
          ListFooterComponent={listFooter}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      </View>
      {selection && (
        <PanelFooter>
          <Button
            label={
              selection.label ? t('search.use', { name: selection.label }) : t('search.usePosition')
            }
            onPress={() => onPickLocation(selection.coordinates, selection.label)}
          />
        </PanelFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  expandedFieldRow: { paddingHorizontal: spacing.lg },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  credit: { paddingVertical: spacing.sm },
});
