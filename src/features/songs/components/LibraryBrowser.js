import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { PillGroup } from '../../../components/PillGroup';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { SPACING } from '../../../theme/theme';
import { LibraryTab } from './LibraryTab';
import { SearchField } from './SearchField';

const TABS = [
  { value: 'songs', label: 'Songs' },
  { value: 'albums', label: 'Albums' },
  { value: 'artists', label: 'Artists' },
  { value: 'playlists', label: 'Playlists' },
];

export function LibraryBrowser({ library, clipRequest }) {
  const [kind, setKind] = useState('songs');
  const [queryText, setQueryText] = useState('');
  // Not deferred: FlashList keeps the data of a render that React interrupts, and then throws.
  const query = queryText.trim();
  // The first page of a long library can fill the song list, but not a search or a grouping.
  const isTabReady = library.isComplete || (kind === 'songs' && query === '');

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.browser}>
      <View style={styles.controls}>
        <SearchField
          query={queryText}
          onQueryChange={setQueryText}
          onFocus={() => library.prepareSearch(kind)}
        />
        <PillGroup isTabList label="Browse by" options={TABS} value={kind} onChange={setKind} />
      </View>
      {isTabReady ? (
        <LibraryTab
          key={kind}
          library={library}
          kind={kind}
          query={query}
          clipRequest={clipRequest}
          onShowSongs={() => setKind('songs')}
        />
      ) : (
        <SkeletonRows label="Loading your music" />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
