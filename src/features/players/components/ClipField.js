import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../theme/theme';
import { formatTime } from '../../../utils/formatTime';
import { Artwork } from '../../songs/components/Artwork';
import { selectClipStatus } from '../../songs/songsSlice';
import { useClipSelection } from '../../songs/useClipSelection';
import { selectCurrentClip } from '../draftClip';

const PROBLEM_TEXTS_BY_STATUS = {
  missing: 'Song missing. Tap to choose another.',
  noPermission: 'Music access is off. Tap to turn it on.',
};

function formatClipDetails({ artist, startSec, endSec }) {
  // No-break spaces and a word joiner keep the time range on one line.
  return `${artist} · ${formatTime(startSec)}\u00A0–\u2060\u00A0${formatTime(endSec)}`;
}

/**
 * Edits the clip in the form field `name` through the picker and the trimmer. `owner` is
 * `{teamId, playerId, ownerLabel}`, and `hint` shows while there is no clip.
 */
export function ClipField({ control, name, title, hint, owner }) {
  const { field } = useController({ control, name });
  const clip = useSelector(state => selectCurrentClip(state, field.value));
  const status = useSelector(state => selectClipStatus(state, clip?.id));
  const problemText = PROBLEM_TEXTS_BY_STATUS[status];
  const openClipEditor = useClipSelection((fieldName, selectedClip) => {
    if (fieldName === name) {
      field.onChange(selectedClip);
    }
  });

  function handlePress() {
    Keyboard.dismiss();
    // A clip that cannot play cannot be trimmed, so it leads to the picker.
    openClipEditor({ ...owner, field: name, clip: problemText ? null : clip });
  }

  if (!clip) {
    return (
      <Section title={title}>
        <RowCard
          aria-label={`${title}: Choose a song`}
          title="Choose a song"
          subtitle={hint}
          left={<Badge icon="music-note-plus" />}
          onPress={handlePress}
        />
      </Section>
    );
  }

  const details = problemText ?? formatClipDetails(clip);
  const removeButton = (
    <Button
      label="Remove"
      aria-label={`Remove song: ${title}`}
      variant="plain"
      isSmall
      style={styles.removeButton}
      onPress={() => field.onChange(null)}
    />
  );
  return (
    <Section title={title} action={removeButton}>
      <RowCard
        aria-label={`${title}: ${clip.title}, ${details}`}
        title={clip.title}
        subtitle={details}
        subtitleColor={problemText ? 'danger' : 'textMuted'}
        left={<Artwork libraryItemId={clip.libraryItemId} size={48} />}
        onPress={handlePress}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // The touch target uses the gaps around the section's title.
  removeButton: { marginTop: -SPACING.lg, marginBottom: -SPACING.sm, paddingTop: SPACING.md },
});
