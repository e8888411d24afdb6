import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/Section';
import { SPACING } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatCount';
import { usePreviewPlayback } from '../../playback/usePreviewPlayback';
import { selectTeamPlayers } from '../../records/recordSelectors';
import { PlayerRow } from '../components/PlayerRow';
import { RosterNotice } from '../components/RosterNotice';
import { useAddPlayer } from '../useAddPlayer';

/** The roster. While it is empty, Team Detail's main button is Add player. */
export function PlayersTab({ team, onChooseSong }) {
  const players = useSelector(state => selectTeamPlayers(state, team.id));
  const addPlayer = useAddPlayer(team.id);
  const { activePreviewId, togglePreview } = usePreviewPlayback();

  if (players.length === 0) {
    return (
      <EmptyState
        icon="account-group"
        title="Add your first player"
        message="A first name is enough to start. Numbers, photos and songs can come later."
      />
    );
  }

  return (
    <>
      <SectionHeader title={formatCount(players.length, 'player')} style={styles.header}>
        <Button
          label="Add player"
          icon="plus"
          variant="accentOutline"
          isSmall
          onPress={addPlayer}
        />
      </SectionHeader>
      <ScrollView contentContainerStyle={styles.list}>
        <RosterNotice teamId={team.id} players={players} />
        {players.map(player => (
          <PlayerRow
            key={player.id}
            player={player}
            sport={team.sport}
            isPreviewing={activePreviewId === player.id}
            onTogglePreview={togglePreview}
            onChooseSong={onChooseSong}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
