import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDiscardPrompt } from '../../../components/useDiscardPrompt';
import { SPACING } from '../../../theme/theme';
import { selectEditTeamRestriction } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { selectTeam, selectTeamLineups, selectTeamPlayers } from '../../records/recordSelectors';
import { LineupList } from '../components/LineupList';
import { saveLineup } from '../lineupCommands';
import { suggestLineupName } from '../lineupNames';
import { buildLineupSchema } from '../lineupSchema';
import { buildSlots, getIncludedPlayerIds, setSlotIncluded } from '../lineupSlots';
import { useDeleteLineupPrompt } from '../useDeleteLineupPrompt';

export function LineupBuilderScreen({ navigation, route }) {
  const { teamId, lineupId } = route.params;
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const openPlans = useOpenPlans();
  const promptDeleteLineup = useDeleteLineupPrompt();
  const team = useSelector(state => selectTeam(state, teamId));
  const players = useSelector(state => selectTeamPlayers(state, teamId));
  const lineups = useSelector(state => selectTeamLineups(state, teamId));
  const editRestriction = useSelector(state => selectEditTeamRestriction(state, teamId));
  const lineup = lineups.find(({ id }) => id === lineupId);
  const rosterPlayerIds = players.map(player => player.id);

  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(buildLineupSchema(lineups.filter(({ id }) => id !== lineupId))),
    defaultValues: {
      name: lineup?.name ?? suggestLineupName(lineups),
      slots: buildSlots(lineup?.playerIds ?? rosterPlayerIds, rosterPlayerIds),
    },
  });
  const { field: slotsField, fieldState: slotsState } = useController({ control, name: 'slots' });
  const skipDiscardPrompt = useDiscardPrompt(formState.isDirty);

  function closeBuilder() {
    skipDiscardPrompt();
    navigation.goBack();
  }

  const handleSavePress = handleSubmit(({ name, slots }) => {
    const playerIds = getIncludedPlayerIds(slots);
    const { restriction } = dispatch(saveLineup({ teamId, lineupId, name, playerIds }));
    if (restriction) {
      openPlans(restriction);
    } else {
      closeBuilder();
    }
  });

  return (
    <Screen>
      <ScreenHeader
        label={team.name}
        title={lineupId ? 'Lineup' : 'New lineup'}
        right={
          lineup && (
            <IconButton
              label="Delete lineup"
              icon="trash-can-outline"
              onPress={() => promptDeleteLineup(lineup, closeBuilder)}
            />
          )
        }
      />
      {editRestriction ? (
        <Notice
          icon="lock"
          title={lineup?.name}
          message="This team is read-only on the Free plan."
          style={styles.nameArea}
        />
      ) : (
        <FormTextField
          control={control}
          name="name"
          label="Lineup name"
          returnKeyType="done"
          selectTextOnFocus={!lineupId}
          style={styles.nameArea}
        />
      )}
      <LineupList
        team={team}
        slots={slotsField.value}
        hint="Drag or tap a handle to reorder."
        errorMessage={slotsState.error?.message}
        isReadOnly={editRestriction !== null}
        onReorder={slotsField.onChange}
        onIncludedChange={(playerId, isIncluded) =>
          slotsField.onChange(setSlotIncluded(slotsField.value, playerId, isIncluded))
        }
      />
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          {editRestriction ? (
            <Button label="See plans" onPress={() => openPlans(editRestriction)} />
          ) : (
            <Button label="Save lineup" onPress={handleSavePress} />
          )}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameArea: { margin: SPACING.lg, marginTop: SPACING.sm },
});
