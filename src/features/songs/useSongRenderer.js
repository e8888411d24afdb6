import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { useDialog } from '../../components/DialogProvider';
import { usePreviewPlayback } from '../playback/usePreviewPlayback';
import { SongRow } from './components/SongRow';
import { getUnplayableAdvice } from './musicAdvice';
import { selectUsageNotes } from './songUsage';

function buildUntrimmedClip({ libraryItemId, title, artist, durationSec }) {
  return { libraryItemId, title, artist, durationSec };
}

/** Returns `renderSong(song)`, whose rows preview a song or open it in the trimmer. */
export function useSongRenderer(clipRequest) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { activePreviewId, togglePreview } = usePreviewPlayback();
  const usageNotes = useSelector(state => selectUsageNotes(state, clipRequest), shallowEqual);

  const handleSongPress = useCallback(
    song => {
      if (song.playable) {
        Keyboard.dismiss();
        navigation.navigate('ClipTrimmer', { clipRequest, clip: buildUntrimmedClip(song) });
      } else {
        const { title, message } = getUnplayableAdvice(song);
        showDialog({ title, message, cancelLabel: 'Got it' });
      }
    },
    [navigation, clipRequest, showDialog],
  );

  const handlePreviewPress = useCallback(
    song =>
      togglePreview({
        previewId: song.libraryItemId,
        clip: { ...buildUntrimmedClip(song), startSec: 0, endSec: song.durationSec },
      }),
    [togglePreview],
  );

  return useCallback(
    song => (
      <SongRow
        song={song}
        usageNote={usageNotes[song.libraryItemId]}
        isPreviewing={song.libraryItemId === activePreviewId}
        onPress={handleSongPress}
        onPreviewPress={handlePreviewPress}
      />
    ),
    [usageNotes, activePreviewId, handleSongPress, handlePreviewPress],
  );
}
