import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { FormScreen } from '../../../components/FormScreen';
import { FormTextField } from '../../../components/FormTextField';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDiscardPrompt } from '../../../components/useDiscardPrompt';
import { selectEditTeamRestriction } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { ClipField } from '../../players/components/ClipField';
import { ReadOnlyEditor } from '../../players/components/ReadOnlyEditor';
import { selectClip, selectTeam } from '../../records/recordSelectors';
import { SPORTS } from '../../sports/sports';
import { SportField } from '../components/SportField';
import { deleteTeam, saveTeam } from '../teamCommands';
import { teamSchema } from '../teamForm';
import { selectDeletionMessage } from '../teamSelectors';

export function TeamEditorScreen({ navigation, route }) {
  const teamId = route.params?.teamId;
  const dispatch = useDispatch();
  const openPlans = useOpenPlans();
  const team = useSelector(state => selectTeam(state, teamId));
  const preGameClip = useSelector(state => selectClip(state, team?.preGameClipId));
  const betweenClip = useSelector(state => selectClip(state, team?.betweenClipId));
  const editRestriction = useSelector(state => team && selectEditTeamRestriction(state, teamId));
  const deletionMessage = useSelector(state => selectDeletionMessage(state, teamId));

  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: team?.name ?? '',
      sport: team?.sport ?? 'baseball',
      preGameClip,
      betweenClip,
    },
    resolver: yupResolver(teamSchema),
  });
  const [name, sport] = useWatch({ control, name: ['name', 'sport'] });
  const skipDiscardPrompt = useDiscardPrompt(formState.isDirty);

  function saveDraft(draft) {
    const { restriction, savedTeamId } = dispatch(saveTeam({ teamId, draft }));
    if (restriction) {
      openPlans(restriction);
      return;
    }
    skipDiscardPrompt();
    // For a new team, Team Detail is not in the stack, so popTo replaces the editor with it.
    navigation.popTo('TeamDetail', { teamId: savedTeamId });
  }

  function handleDeleteConfirm() {
    skipDiscardPrompt();
    navigation.popTo('Teams');
    dispatch(deleteTeam(teamId));
  }

  const header = (
    <ScreenHeader
      label={team?.name ?? 'Fanfare'}
      title={teamId ? 'Edit team' : 'New team'}
      right={
        team && (
          <DeleteButton
            label="Delete team"
            name={team.name}
            message={deletionMessage}
            onConfirm={handleDeleteConfirm}
          />
        )
      }
    />
  );

  if (editRestriction) {
    return <ReadOnlyEditor header={header} name={team.name} restriction={editRestriction} />;
  }

  const clipOwner = { teamId, ownerLabel: name.trim() || 'New team' };
  return (
    <FormScreen header={header} footer={<Button label="Save" onPress={handleSubmit(saveDraft)} />}>
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!teamId}
        returnKeyType="done"
      />
      <SportField control={control} team={team} />
      <ClipField
        control={control}
        name="preGameClip"
        title="Pre-game"
        hint="Optional music for warm-ups"
        owner={clipOwner}
      />
      <ClipField
        control={control}
        name="betweenClip"
        title={SPORTS[sport].betweenMusicLabel}
        hint="Optional music for the breaks"
        owner={clipOwner}
      />
    </FormScreen>
  );
}
