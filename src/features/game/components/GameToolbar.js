import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { SPACING } from '../../../theme/theme';
import { selectHasTeamMusic } from '../../playback/playbackSlice';
import { teamClipSaved } from '../../records/recordsSlice';
import { selectClipStatus } from '../../songs/songsSlice';
import { useClipSelection } from '../../songs/useClipSelection';
import { SPORTS } from '../../sports/sports';
import { playTeamMusic } from '../transport/transportCommands';
import { LineupSheet } from './LineupSheet';
import { NowPlayingBanner } from './NowPlayingBanner';

// The window width, at normal text size, that three labels with icons need.
const MIN_WIDTH_FOR_ICONS = 375;

function ToolbarButton({ icon, style = styles.button, ...buttonProps }) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <Button
      variant="outline"
      isSmall
      icon={hasIcon ? icon : undefined}
      style={style}
      {...buttonProps}
    />
  );
}

/** Plays the team's clip, or calls `onChooseClip` when there is none that can play. */
function TeamMusicButton({ source, clipId, onChooseClip, ...buttonProps }) {
  const dispatch = useDispatch();
  const isPlayable = useSelector(
    state => clipId !== null && selectClipStatus(state, clipId) === 'available',
  );
  return (
    <ToolbarButton
      onPress={isPlayable ? () => dispatch(playTeamMusic(source)) : onChooseClip}
      {...buttonProps}
    />
  );
}

/** The team music buttons, or the banner that replaces them, and the Lineup button. */
export function GameToolbar({ team }) {
  const dispatch = useDispatch();
  const hasTeamMusic = useSelector(selectHasTeamMusic);
  const [isLineupOpen, setIsLineupOpen] = useState(false);
  const openClipEditor = useClipSelection((field, clip) =>
    dispatch(teamClipSaved({ teamId: team.id, field, clip })),
  );

  const renderMusicButton = (source, field, label, icon) => (
    <TeamMusicButton
      label={label}
      icon={icon}
      source={source}
      clipId={team[field]}
      onChooseClip={() => openClipEditor({ field, clip: null, teamId: team.id, ownerLabel: label })}
    />
  );

  return (
    <>
      <View style={styles.toolbar}>
        {hasTeamMusic ? (
          <NowPlayingBanner />
        ) : (
          <View style={styles.musicButtons}>
            {renderMusicButton('preGame', 'preGameClipId', 'Pre-game', 'stadium-variant')}
            {renderMusicButton(
              'between',
              'betweenClipId',
              SPORTS[team.sport].betweenMusicLabel,
              'music',
            )}
          </View>
        )}
        <ToolbarButton
          label="Lineup"
          icon="format-list-numbered"
          style={styles.lineupButton}
          onPress={() => setIsLineupOpen(true)}
        />
      </View>
      <LineupSheet isVisible={isLineupOpen} onClose={() => setIsLineupOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 46, flexDirection: 'row', gap: 6 },
  musicButtons: { flex: 1, flexDirection: 'row', gap: 6 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
  lineupButton: { paddingHorizontal: SPACING.sm },
});
