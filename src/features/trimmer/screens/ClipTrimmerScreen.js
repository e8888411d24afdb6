import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FormScreen } from '../../../components/FormScreen';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDiscardPrompt } from '../../../components/useDiscardPrompt';
import { useIsShortWindow } from '../../../components/useIsShortWindow';
import { SPACING } from '../../../theme/theme';
import { returnClipSelection } from '../../songs/useClipSelection';
import { MIN_LENGTH_SEC, getInitialRange, isSameRange } from '../clipRange';
import { LengthField } from '../components/LengthField';
import { MarkerControls } from '../components/MarkerControls';
import { SongBar } from '../components/SongBar';
import { SongSummary } from '../components/SongSummary';
import { ZoomedBar } from '../components/ZoomedBar';
import { useClipPreview } from '../useClipPreview';
import { useTrimmer } from '../useTrimmer';

/** Goes back to the picker if it is in the stack, after `onBeforeClose`; otherwise pushes it. */
function showSongPicker(navigation, clipRequest, onBeforeClose) {
  if (navigation.getState().routes.some(route => route.name === 'SongPicker')) {
    onBeforeClose?.();
    navigation.goBack();
  } else {
    navigation.navigate('SongPicker', { clipRequest });
  }
}

function UnusableSong({ header, clip, clipRequest }) {
  const navigation = useNavigation();
  const explanation =
    clip.durationSec > 0
      ? {
          title: 'This song is too short',
          message: `A clip needs at least 1 second, and “${clip.title}” is shorter than that.`,
        }
      : {
          title: 'This song can’t be trimmed',
          message: `Your phone doesn’t know how long “${clip.title}” is. The file may be damaged or still downloading.`,
        };
  return (
    <Screen>
      {header}
      <EmptyState icon="music-off" {...explanation} />
      <ScreenFooter>
        <Button
          label="Choose another song"
          onPress={() => showSongPicker(navigation, clipRequest)}
        />
      </ScreenFooter>
    </Screen>
  );
}

function ClipEditor({ header, clip, clipRequest }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // In a short window, the regular spacing pushes the length field below the footer.
  const isCompact = useIsShortWindow();
  const trimmer = useTrimmer(clip);
  const draftClip = { ...clip, ...trimmer.range };
  const preview = useClipPreview(draftClip, trimmer);
  const isDirty = !isSameRange(trimmer.range, getInitialRange(clip));
  // Below the picker, this screen closes only because a clip of another song has replaced its own.
  const skipDiscardPrompt = useDiscardPrompt(isDirty && isFocused);

  function handleUsePress() {
    skipDiscardPrompt();
    returnClipSelection(navigation, clipRequest, draftClip);
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        label={preview.isPlaying ? 'Stop' : 'Play Clip'}
        icon={preview.isPlaying ? 'stop' : 'play'}
        variant={preview.isPlaying ? 'inverse' : 'secondary'}
        style={styles.playButton}
        onPress={preview.togglePlayback}
      />
      <Button
        label="Use this clip"
        disabled={Boolean(trimmer.lengthInput?.errorMessage)}
        style={styles.useButton}
        onPress={handleUsePress}
      />
    </View>
  );

  return (
    <FormScreen
      header={header}
      footer={footer}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <SongSummary
        clip={clip}
        isCompact={isCompact}
        onChangePress={() => showSongPicker(navigation, clipRequest, skipDiscardPrompt)}
      />
      <Card style={styles.timeline}>
        <SongBar trimmer={trimmer} />
        <ZoomedBar trimmer={trimmer} preview={preview} />
      </Card>
      <MarkerControls trimmer={trimmer} />
      <LengthField trimmer={trimmer} />
    </FormScreen>
  );
}

export function ClipTrimmerScreen({ route }) {
  const { clip, clipRequest } = route.params;
  const header = <ScreenHeader label={clipRequest.ownerLabel} title="Trim the clip" />;
  const Content = clip.durationSec >= MIN_LENGTH_SEC ? ClipEditor : UnusableSong;
  return <Content header={header} clip={clip} clipRequest={clipRequest} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xs },
  compactContent: { gap: SPACING.sm, paddingTop: 0 },
  // The zoomed bar takes the height that a tall phone has to spare.
  timeline: {
    flexGrow: 1,
    maxHeight: 208,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: 0,
    paddingBottom: SPACING.xs,
    overflow: 'hidden',
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  playButton: { flex: 4, paddingHorizontal: SPACING.sm },
  useButton: { flex: 5, paddingHorizontal: SPACING.sm },
});
