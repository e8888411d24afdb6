import { buildClip, buildTeam } from '../../../test/builders';
import { LAPSED_ENTITLEMENT, buildValidTeamDraft, listRecords } from '../../../test/rosterSupport';
import { startApplication } from '../../../test/startApplication';
import { clipRelinked } from '../records/recordsSlice';
import { saveTeam } from './teamCommands';

const oldestTeam = buildTeam();
const newerTeam = buildTeam({ id: 'team-2', createdAt: '2027-01-02T12:00:00.000Z' });
const lapsedData = { teams: [oldestTeam, newerTeam], entitlement: LAPSED_ENTITLEMENT };

const saveDraft = (store, teamId, overrides) =>
  store.dispatch(saveTeam({ teamId, draft: buildValidTeamDraft(overrides) }));

test('refuses a second team on the free tier', async () => {
  const { store } = await startApplication({
    data: { teams: [oldestTeam], entitlement: { tier: 'free' } },
  });

  expect(saveDraft(store).restriction).toBe('teamLimit');
  expect(listRecords(store, 'teams')).toEqual([oldestTeam]);
});

test('refuses to save the newer team after a lapse', async () => {
  const { store } = await startApplication({ data: lapsedData });

  expect(saveDraft(store, newerTeam.id).restriction).toBe('readOnlyTeam');
  expect(listRecords(store, 'teams')).toEqual(lapsedData.teams);
});

test('saves the oldest team after a lapse, with its createdAt unchanged', async () => {
  const { store } = await startApplication({ data: lapsedData });

  saveDraft(store, oldestTeam.id, { name: 'Renamed' });

  expect(listRecords(store, 'teams')).toEqual([{ ...oldestTeam, name: 'Renamed' }, newerTeam]);
});

test('keeps the libraryItemId of a team clip that was relinked after the draft was made', async () => {
  const clip = buildClip();
  const { store } = await startApplication({
    data: { teams: [buildTeam({ preGameClipId: clip.id })], clips: [clip] },
  });
  store.dispatch(clipRelinked({ clipId: clip.id, libraryItemId: 'song-2' }));

  saveDraft(store, 'team-1', { preGameClip: clip });

  expect(listRecords(store, 'clips')).toEqual([{ ...clip, libraryItemId: 'song-2' }]);
});
