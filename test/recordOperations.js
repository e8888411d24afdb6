import { endGame, startGame } from '../src/features/game/gameCommands';
import { selectActiveGames } from '../src/features/game/gameSelectors';
import { deletePlayer, savePlayer } from '../src/features/players/playerCommands';
import {
  selectClip,
  selectTeam,
  selectTeamEvents,
  selectTeamLineups,
  selectTeamPlayers,
} from '../src/features/records/recordSelectors';
import {
  eventDeleted,
  eventSaved,
  lineupDeleted,
  lineupSaved,
  teamClipSaved,
} from '../src/features/records/recordsSlice';
import { SPORTS } from '../src/features/sports/sports';
import { deleteTeam, saveTeam } from '../src/features/teams/teamCommands';
import { createId } from '../src/utils/createId';
import { buildClip, buildEvent, buildLineup } from './builders';
import { buildValidPlayerDraft, buildValidTeamDraft } from './rosterSupport';

// Each function takes a context, `{state, photos, chooseItem(items)}`, and returns an action.

const NEW_CLIP = buildClip({ id: undefined });

/** Keeps, replaces or removes the clip `clipId`. */
const chooseClip = ({ state, chooseItem }, clipId) =>
  chooseItem([selectClip(state, clipId), NEW_CLIP, null]);

function buildTeamSave(context, team) {
  const draft = buildValidTeamDraft({
    sport: context.chooseItem(Object.keys(SPORTS)),
    preGameClip: chooseClip(context, team?.preGameClipId),
    betweenClip: chooseClip(context, team?.betweenClipId),
  });
  return saveTeam({ teamId: team?.id, draft });
}

function buildTeamClipSave({ chooseItem }, team) {
  const field = chooseItem(['preGameClipId', 'betweenClipId']);
  return teamClipSaved({ teamId: team.id, field, clip: NEW_CLIP });
}

async function buildPlayerSave(context, { id, teamId, clipId, photoPath = null }) {
  const { state, photos, chooseItem } = context;
  const isPhotoPicked = chooseItem([false, true]);
  const draft = buildValidPlayerDraft({
    position: chooseItem(Object.keys(SPORTS[selectTeam(state, teamId).sport].positions)),
    photoPath: isPhotoPicked
      ? (await photos.pickPhoto('library')).fileName
      : chooseItem([photoPath, null]),
    clip: chooseClip(context, clipId),
  });
  return savePlayer({ teamId, playerId: id, draft });
}

function buildLineupSave({ state, chooseItem }, { id = createId(), teamId }) {
  const roster = selectTeamPlayers(state, teamId);
  const playerIds = [...new Set([chooseItem(roster).id, chooseItem(roster).id])];
  return lineupSaved({ lineup: buildLineup({ id, teamId, playerIds }) });
}

function buildEventSave({ chooseItem }, { id = createId(), teamId }) {
  return eventSaved({ event: buildEvent({ id, teamId, home: chooseItem([true, false]) }) });
}

function buildGameStart({ state, chooseItem }, { teamId }) {
  const chooseOptionalId = records => chooseItem([...records.map(record => record.id), null]);
  return startGame({
    teamId,
    lineupId: chooseOptionalId(selectTeamLineups(state, teamId)),
    eventId: chooseOptionalId(selectTeamEvents(state, teamId)),
    opponent: 'Hawks',
    home: true,
  });
}

/** An operation on a random one of `selectTargets(state)`. It yields null when there is none. */
function createOperation(selectTargets, buildAction) {
  return context => {
    const targets = selectTargets(context.state);
    return targets.length === 0 ? null : buildAction(context, context.chooseItem(targets));
  };
}

const createRecordOperation = (collectionName, buildAction) =>
  createOperation(state => Object.values(state.records[collectionName]), buildAction);

/** Every way to create, edit or delete a record, by name. */
export const RECORD_OPERATIONS = {
  createTeam: context => buildTeamSave(context, null),
  editTeam: createRecordOperation('teams', buildTeamSave),
  editTeamClip: createRecordOperation('teams', buildTeamClipSave),
  deleteTeam: createRecordOperation('teams', (_context, team) => deleteTeam(team.id)),
  createPlayer: createRecordOperation('teams', (context, team) =>
    buildPlayerSave(context, { teamId: team.id }),
  ),
  editPlayer: createRecordOperation('players', buildPlayerSave),
  deletePlayer: createRecordOperation('players', (_context, player) => deletePlayer(player.id)),
  // A lineup and a game need a team that has a player, so their team comes from a player.
  createLineup: createRecordOperation('players', (context, { teamId }) =>
    buildLineupSave(context, { teamId }),
  ),
  startGame: createRecordOperation('players', buildGameStart),
  editLineup: createRecordOperation('lineups', buildLineupSave),
  deleteLineup: createRecordOperation('lineups', (_context, { id }) =>
    lineupDeleted({ lineupId: id }),
  ),
  createEvent: createRecordOperation('teams', (context, team) =>
    buildEventSave(context, { teamId: team.id }),
  ),
  editEvent: createRecordOperation('events', buildEventSave),
  deleteEvent: createRecordOperation('events', (_context, { id }) => eventDeleted({ eventId: id })),
  endGame: createOperation(selectActiveGames, (_context, game) => endGame(game.teamId)),
};
