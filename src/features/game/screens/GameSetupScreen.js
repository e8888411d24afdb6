import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useDialog } from '../../../components/DialogProvider';
import { EmptyState } from '../../../components/EmptyState';
import { FormScreen } from '../../../components/FormScreen';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ToggleRow } from '../../../components/Toggle';
import { useDiscardPrompt } from '../../../components/useDiscardPrompt';
import { selectIsNextGameTrial } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { selectEvent, selectTeam } from '../../records/recordSelectors';
import { HomeAwayField } from '../../schedule/components/HomeAwayField';
import { opponentSchema } from '../../schedule/eventSchema';
import { LineupChooser } from '../components/LineupChooser';
import { LiveGameCard } from '../components/LiveGameCard';
import { ReadinessCheck } from '../components/ReadinessCheck';
import { TrialNotice } from '../components/TrialNotice';
import { startGame } from '../gameCommands';
import { selectActiveGame } from '../gameSelectors';
import { formatScoreLine } from '../gameText';
import { autoAdvanceChanged, selectAutoAdvance } from '../settingsSlice';
import { selectDefaultLineupId, selectLineupPlayers } from '../setupSelectors';
import { useResumeGame } from '../useResumeGame';

const setupResolver = yupResolver(object({ opponent: opponentSchema }));

function AutoAdvanceCard() {
  const dispatch = useDispatch();
  const autoAdvance = useSelector(selectAutoAdvance);
  return (
    <Card>
      <ToggleRow
        label="Move to the next player"
        description="When an intro ends or you stop it. Nothing plays until you press Play."
        value={autoAdvance}
        onChange={value => dispatch(autoAdvanceChanged(value))}
      />
    </Card>
  );
}

export function GameSetupScreen({ navigation, route }) {
  const { teamId, eventId = null } = route.params;
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const openPlans = useOpenPlans();
  const resumeGame = useResumeGame();
  const team = useSelector(state => selectTeam(state, teamId));
  const event = useSelector(state => selectEvent(state, eventId));
  const activeGame = useSelector(state => selectActiveGame(state, teamId));
  const isTrial = useSelector(selectIsNextGameTrial);
  const defaultLineupId = useSelector(state => selectDefaultLineupId(state, teamId));

  // Undefined until the operator chooses, so that a lineup created from here gets selected.
  const [chosenLineupId, setChosenLineupId] = useState();
  const lineupId = chosenLineupId === undefined ? defaultLineupId : chosenLineupId;
  const players = useSelector(state => selectLineupPlayers(state, teamId, lineupId));

  const { control, handleSubmit, formState } = useForm({
    resolver: setupResolver,
    defaultValues: { opponent: event?.opponent ?? '', home: event?.home ?? true },
  });
  const { field: homeField } = useController({ control, name: 'home' });
  const skipDiscardPrompt = useDiscardPrompt(Boolean(formState.dirtyFields.opponent));

  function handleNewLineup() {
    setChosenLineupId(undefined);
    navigation.navigate('LineupBuilder', { teamId });
  }

  function startNewGame({ opponent, home }) {
    const { restriction } = dispatch(startGame({ teamId, lineupId, eventId, opponent, home }));
    if (restriction) {
      openPlans(restriction);
      return;
    }
    skipDiscardPrompt();
    navigation.replace('GameMode');
  }

  function handleStart(values) {
    if (!activeGame) {
      startNewGame(values);
      return;
    }
    showDialog({
      title: 'A game is already on',
      message: `It’s ${formatScoreLine(activeGame)}. Starting a new game saves that as final.`,
      actions: [
        { label: 'Resume that game', onPress: () => resumeGame(teamId, { replacesScreen: true }) },
        {
          label: 'End it and start new',
          variant: 'secondary',
          onPress: () => startNewGame(values),
        },
      ],
    });
  }

  const header = <ScreenHeader label={team.name} title="Game setup" />;
  if (players.length === 0) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon="account-plus"
          title="Add a player first"
          message="A game needs at least one player to introduce."
        >
          <Button
            label="Add player"
            onPress={() => navigation.navigate('PlayerEditor', { teamId })}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={isTrial ? 'Start free game' : 'Start'}
          icon="play"
          onPress={handleSubmit(handleStart)}
        />
      }
    >
      {activeGame && <LiveGameCard game={activeGame} replacesScreen />}
      <TrialNotice teamId={teamId} />
      <FormTextField
        control={control}
        name="opponent"
        label="Opponent"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <HomeAwayField value={homeField.value} onChange={homeField.onChange} />
      <LineupChooser
        teamId={teamId}
        lineupId={lineupId}
        onChange={setChosenLineupId}
        onNewLineup={handleNewLineup}
      />
      <ReadinessCheck players={players} />
      <AutoAdvanceCard />
    </FormScreen>
  );
}
