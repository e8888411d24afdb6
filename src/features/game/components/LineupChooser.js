import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { formatCount } from '../../../utils/formatCount';
import { selectTeamLineups } from '../../records/recordSelectors';
import { selectLineupPlayers } from '../setupSelectors';

const ROSTER_ORDER = { id: null, name: 'Roster order' };

function LineupOption({ teamId, lineup, isSelected, onPress }) {
  const players = useSelector(state => selectLineupPlayers(state, teamId, lineup.id));
  const leadoffPhrase = players.length > 0 ? ` · ${players[0].firstName} goes first` : '';
  return (
    <RowCard
      role="radio"
      aria-label={lineup.name}
      aria-checked={isSelected}
      isSelected={isSelected}
      title={lineup.name}
      subtitle={formatCount(players.length, 'player') + leadoffPhrase}
      right={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={26}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
      }
      onPress={onPress}
    />
  );
}

/** The team's saved lineups and roster order, whose `lineupId` is null. */
export function LineupChooser({ teamId, lineupId, onChange, onNewLineup }) {
  const lineups = useSelector(state => selectTeamLineups(state, teamId));
  const newLineupButton = (
    <Button label="New lineup" icon="plus" variant="accentOutline" isSmall onPress={onNewLineup} />
  );
  return (
    <Section title="Lineup" action={newLineupButton}>
      {[...lineups, ROSTER_ORDER].map(lineup => (
        <LineupOption
          key={String(lineup.id)}
          teamId={teamId}
          lineup={lineup}
          isSelected={lineup.id === lineupId}
          onPress={() => onChange(lineup.id)}
        />
      ))}
    </Section>
  );
}
