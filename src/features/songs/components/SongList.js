import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { useDialog } from '../../../components/DialogProvider';
import { usePreviewPlayback } from '../../playback/usePreviewPlayback';
import { getUnplayableAdvice } from '../musicAdvice';
import { selectUsageNotes } from '../songUsage';
import { PreviewBar } from './PreviewBar';
import { SectionedList } from './SectionedList';
import { SongRow } from './SongRow';

function buildUntrimmedClip({ libraryItemId, title, artist, durationSec }) {
  return { libraryItemId, title, artist, durationSec };
}

/** A SectionedList of songs, each of which can be previewed or opened in the trimmer. */
export function SongList({ clipRequest, ...listProps }) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { activePreviewId, togglePreview, stopPreview } = usePreviewPlayback();
  const [previewedSong, setPreviewedSong] = useState(null);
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
    song => {
      setPreviewedSong(song);
      togglePreview({
        previewId: song.libraryItemId,
        clip: { ...buildUntrimmedClip(song), startSec: 0, endSec: song.durationSec },
      });
    },
    [togglePreview],
  );

  const renderSong = song => (
    <SongRow
      song={song}
      usageNote={usageNotes[song.libraryItemId]}
      isPreviewing={song.libraryItemId === activePreviewId}
      onPress={handleSongPress}
      onPreviewPress={handlePreviewPress}
    />
  );
  const previewBar = previewedSong?.libraryItemId === activePreviewId && (
    <PreviewBar
      song={previewedSong}
      onChoose={() => handleSongPress(previewedSong)}
      onStop={stopPreview}
    />
  );

  return <SectionedList {...listProps} renderItem={renderSong} floatingBar={previewBar} />;
}
