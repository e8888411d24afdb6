import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { OptionSheet } from '../../../components/OptionSheet';
import { SectionHeader } from '../../../components/Section';
import { SPACING } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatCount';
import { selectEditTeamRestriction } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { selectTeamLineups, selectTeamPlayers } from '../../records/recordSelectors';
import { LineupCard } from '../components/LineupCard';
import { duplicateLineup } from '../lineupCommands';
import { useDeleteLineupPrompt } from '../useDeleteLineupPrompt';

function LineupItem({ lineup }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openPlans = useOpenPlans();
  const promptDeleteLineup = useDeleteLineupPrompt();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openBuilder = lineupId =>
    navigation.navigate('LineupBuilder', { teamId: lineup.teamId, lineupId });

  function handleDuplicatePress() {
    setIsSheetVisible(false);
    const { restriction, lineupId } = dispatch(duplicateLineup(lineup.id));
    if (restriction) {
      openPlans(restriction);
    } else {
      openBuilder(lineupId);
    }
  }

  function handleDeletePress() {
    setIsSheetVisible(false);
    promptDeleteLineup(lineup);
  }

  return (
    <>
      <LineupCard
        lineup={lineup}
        onPress={() => openBuilder(lineup.id)}
        onOptionsPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={lineup.name}
        options={[
          { label: 'Duplicate lineup', icon: 'content-copy', onPress: handleDuplicatePress },
          {
            label: 'Delete lineup',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: handleDeletePress,
          },
        ]}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function LineupsTab({ teamId }) {
  const navigation = useNavigation();
  const openPlans = useOpenPlans();
  const lineups = useSelector(state => selectTeamLineups(state, teamId));
  const hasPlayers = useSelector(state => selectTeamPlayers(state, teamId).length > 0);
  const restriction = useSelector(state => selectEditTeamRestriction(state, teamId));

  const addButtonProps = {
    label: 'Add lineup',
    icon: 'plus',
    variant: 'accentOutline',
    onPress: () =>
      restriction ? openPlans(restriction) : navigation.navigate('LineupBuilder', { teamId }),
  };

  if (!hasPlayers) {
    return (
      <EmptyState
        icon="format-list-numbered"
        title="Players come first"
        message="Add your players, then put them in order here."
      />
    );
  }
  if (lineups.length === 0) {
    return (
      <EmptyState
        icon="format-list-numbered"
        title="No lineups yet"
        message="Choose who plays and in what order. Until then, games use the roster order."
      >
        <Button {...addButtonProps} />
      </EmptyState>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SectionHeader title={formatCount(lineups.length, 'lineup')}>
        <Button isSmall {...addButtonProps} />
      </SectionHeader>
      {lineups.map(lineup => (
        <LineupItem key={lineup.id} lineup={lineup} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
