import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { DeleteButton } from '../../../components/DeleteButton';
import { FormScreen } from '../../../components/FormScreen';
import { SaveButtons } from '../../../components/SaveButtons';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDiscardPrompt } from '../../../components/useDiscardPrompt';
import { toastShown } from '../../../store/toastSlice';
import { selectAddPlayerRestriction, selectEditPlayerRestriction } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import {
  selectClip,
  selectPlayer,
  selectTeam,
  selectTeamPlayers,
} from '../../records/recordSelectors';
import { AnnouncerSection } from '../components/AnnouncerSection';
import { ClipField } from '../components/ClipField';
import { PlayerDetailsFields } from '../components/PlayerDetailsFields';
import { ReadOnlyEditor } from '../components/ReadOnlyEditor';
import { deletePlayer, savePlayer } from '../playerCommands';
import { buildPlayerDraft, buildPlayerFormValues, playerSchema } from '../playerForm';
import { formatOwnerLabel } from '../playerName';
import { useDraftPhotos } from '../useDraftPhotos';

function PlayerEditor({ navigation, teamId, playerId, onAddAnother }) {
  const dispatch = useDispatch();
  const openPlans = useOpenPlans();
  const pickPhoto = useDraftPhotos();
  const team = useSelector(state => selectTeam(state, teamId));
  const roster = useSelector(state => selectTeamPlayers(state, teamId));
  const player = useSelector(state => selectPlayer(state, playerId));
  const clip = useSelector(state => selectClip(state, player?.clipId));
  const editRestriction = useSelector(state => selectEditPlayerRestriction(state, playerId));

  const form = useForm({
    defaultValues: buildPlayerFormValues(player, clip),
    resolver: yupResolver(playerSchema),
    context: { teammates: roster.filter(teammate => teammate.id !== playerId) },
  });
  const { control } = form;
  const draft = buildPlayerDraft(useWatch({ control }));
  const skipDiscardPrompt = useDiscardPrompt(form.formState.isDirty);

  function closeEditor() {
    skipDiscardPrompt();
    navigation.goBack();
  }

  function createSaveHandler(onSaved) {
    return form.handleSubmit(validDraft => {
      const { restriction } = dispatch(savePlayer({ teamId, playerId, draft: validDraft }));
      if (restriction) {
        openPlans(restriction);
      } else {
        onSaved(validDraft);
      }
    });
  }

  function handleDeleteConfirm() {
    closeEditor();
    dispatch(deletePlayer(playerId));
  }

  const header = (
    <ScreenHeader
      label={team.name}
      title={playerId ? 'Edit player' : 'New player'}
      right={
        player && (
          <DeleteButton
            label="Delete player"
            name={player.firstName}
            message="This takes them out of every lineup and deletes their clip and photo from Fanfare. It can’t be undone."
            onConfirm={handleDeleteConfirm}
          />
        )
      }
    />
  );

  if (editRestriction) {
    return <ReadOnlyEditor header={header} name={player.firstName} restriction={editRestriction} />;
  }

  const footer = (
    <SaveButtons
      isNewRecord={!playerId}
      onSave={createSaveHandler(closeEditor)}
      onSaveAndAdd={createSaveHandler(onAddAnother)}
    />
  );

  return (
    <FormScreen header={header} footer={footer}>
      <PlayerDetailsFields
        form={form}
        draft={draft}
        sport={team.sport}
        autoFocus={!playerId && navigation.isFocused()}
        pickPhoto={pickPhoto}
      />
      <ClipField
        control={control}
        name="clip"
        title="Walk-up song"
        hint="From the music on this phone"
        owner={{ teamId, playerId, ownerLabel: formatOwnerLabel(draft) }}
      />
      <AnnouncerSection control={control} draft={draft} sport={team.sport} />
    </FormScreen>
  );
}

export function PlayerEditorScreen({ navigation, route }) {
  const { teamId, playerId } = route.params;
  const store = useStore();
  const openPlans = useOpenPlans();
  const hasTeam = useSelector(state => selectTeam(state, teamId) !== null);
  const [addedCount, setAddedCount] = useState(0);

  function handleAddAnother(savedDraft) {
    setAddedCount(addedCount + 1);
    store.dispatch(toastShown({ title: `${savedDraft.firstName} is on the team` }));
    const restriction = selectAddPlayerRestriction(store.getState(), teamId);
    if (restriction) {
      openPlans(restriction);
    }
  }

  // A new key resets the form, its scroll position and its focus for the next player.
  return hasTeam ? (
    <PlayerEditor
      key={addedCount}
      navigation={navigation}
      teamId={teamId}
      playerId={playerId}
      onAddAnother={handleAddAnother}
    />
  ) : null;
}
