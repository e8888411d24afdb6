import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { DeleteButton } from '../../../components/DeleteButton';
import { FormScreen } from '../../../components/FormScreen';
import { FormTextField } from '../../../components/FormTextField';
import { SaveButtons } from '../../../components/SaveButtons';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDiscardPrompt } from '../../../components/useDiscardPrompt';
import { toastShown } from '../../../store/toastSlice';
import { formatMatchup } from '../../game/gameText';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { selectEvent, selectTeam, selectTeamEvents } from '../../records/recordSelectors';
import { eventDeleted } from '../../records/recordsSlice';
import { HomeAwayField } from '../components/HomeAwayField';
import { StartTimeField } from '../components/StartTimeField';
import { eventSchema } from '../eventSchema';
import { formatEventDate } from '../eventText';
import { saveEvent } from '../scheduleCommands';
import { suggestStartTime } from '../scheduleRules';

function buildFormValues({ opponent, home, startsAt, location }) {
  return { opponent, home, startsAt: new Date(startsAt), location: location ?? '' };
}

function buildNewFormValues(previousEvent) {
  const startsAt = suggestStartTime(previousEvent, Date.now());
  return { opponent: '', home: true, startsAt, location: '' };
}

export function EventEditorScreen({ navigation, route }) {
  const { teamId, eventId } = route.params;
  const dispatch = useDispatch();
  const openPlans = useOpenPlans();
  const team = useSelector(state => selectTeam(state, teamId));
  const event = useSelector(state => selectEvent(state, eventId));
  const lastEvent = useSelector(state => selectTeamEvents(state, teamId).at(-1));

  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: yupResolver(eventSchema),
    defaultValues: event ? buildFormValues(event) : buildNewFormValues(lastEvent),
  });
  const { field: homeField } = useController({ control, name: 'home' });
  const { field: startsAtField } = useController({ control, name: 'startsAt' });
  const skipDiscardPrompt = useDiscardPrompt(formState.isDirty);

  function closeEditor() {
    skipDiscardPrompt();
    navigation.goBack();
  }

  function startNextEvent(savedValues) {
    const message = `${formatMatchup(savedValues)} · ${formatEventDate(savedValues.startsAt)}`;
    dispatch(toastShown({ title: 'Game added', message }));
    setFocus('opponent');
    reset(buildNewFormValues(savedValues), { keepFieldsRef: true });
  }

  const createSaveHandler = onSaved =>
    handleSubmit(values => {
      const { restriction } = dispatch(saveEvent({ teamId, eventId, ...values }));
      if (restriction) {
        openPlans(restriction);
      } else {
        onSaved(values);
      }
    });

  function deleteEvent() {
    closeEditor();
    dispatch(eventDeleted({ eventId }));
  }

  const deleteButton = event && (
    <DeleteButton
      label="Delete game"
      name={`the game ${formatMatchup(event)}`}
      message="It comes off the schedule. Any final score stays in past results."
      onConfirm={deleteEvent}
    />
  );

  const footer = (
    <SaveButtons
      isNewRecord={!eventId}
      onSave={createSaveHandler(closeEditor)}
      onSaveAndAdd={createSaveHandler(startNextEvent)}
    />
  );

  return (
    <FormScreen
      header={
        <ScreenHeader
          label={team.name}
          title={eventId ? 'Edit game' : 'New game'}
          right={deleteButton}
        />
      }
      footer={footer}
    >
      {/* First, so that the inline picker on iOS opens within the viewport. */}
      <StartTimeField value={startsAtField.value} onChange={startsAtField.onChange} />
      <FormTextField
        control={control}
        name="opponent"
        label="Opponent"
        placeholder="Who are you playing?"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('location')}
      />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Field or park (optional)"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <HomeAwayField value={homeField.value} onChange={homeField.onChange} />
    </FormScreen>
  );
}
