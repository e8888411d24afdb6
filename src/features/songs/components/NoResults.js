import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { formatCount } from '../../../utils/formatCount';

/** `songMatchCount` is the number of results that the Songs tab has for the same query. */
export function NoResults({ kind, songMatchCount, onShowSongs }) {
  if (songMatchCount > 0) {
    return (
      <EmptyState icon="magnify" title={`No ${kind} found`} message="Try the Songs tab instead.">
        <Button label={`Show ${formatCount(songMatchCount, 'song')}`} onPress={onShowSongs} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={`No ${kind} found`}
      message="Check the spelling, or try fewer words. Fanfare searches the music on this phone, not streaming apps."
    />
  );
}
