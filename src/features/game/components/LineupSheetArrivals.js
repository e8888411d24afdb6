import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../theme/theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { formatFullName } from '../../players/playerName';

/** The end of the Lineup sheet: the roster's `players` who are not in the game, and New player. */
export function LineupSheetArrivals({ players, onAddPress, onNewPlayerPress }) {
  return (
    <View style={styles.arrivals}>
      <Section title="Late arrivals">
        {players.map(player => (
          <RowCard
            key={player.id}
            title={formatFullName(player)}
            subtitle="Not in this game"
            left={<PlayerAvatar player={player} size={40} />}
            right={
              <Button
                label="Add"
                aria-label={`Add ${formatFullName(player)}`}
                icon="plus"
                variant="secondary"
                isSmall
                onPress={() => onAddPress(player.id)}
              />
            }
          />
        ))}
        <Button
          label="New player"
          icon="account-plus"
          variant="accentOutline"
          onPress={onNewPlayerPress}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  arrivals: { padding: SPACING.lg, paddingBottom: SPACING.xs },
});
