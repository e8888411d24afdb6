import { pressControl, renderApp } from './renderApp';

export const LAPSED_ENTITLEMENT = { tier: 'allstar', expiresAt: '2020-01-01T00:00:00.000Z' };

/** A valid `draft` for savePlayer. */
export const buildValidPlayerDraft = overrides => ({
  firstName: 'Noor',
  lastName: '',
  jersey: null,
  position: null,
  photoPath: null,
  announceEnabled: true,
  pronunciation: '',
  clip: null,
  ...overrides,
});

/** A valid `draft` for saveTeam. */
export const buildValidTeamDraft = overrides => ({
  name: 'Otters',
  sport: 'baseball',
  preGameClip: null,
  betweenClip: null,
  ...overrides,
});

export const listRecords = (store, collectionName) =>
  Object.values(store.getState().records[collectionName]);

/** Takes the options of renderApp. `topRoutes` are stacked on Team Detail. */
export function renderTeamDetail({ teamId = 'team-1', topRoutes = [], ...options }) {
  const routes = [{ name: 'Teams' }, { name: 'TeamDetail', params: { teamId } }, ...topRoutes];
  return renderApp({ routes, ...options });
}

/** Without `playerId`, the editor is for a new player. */
export function renderPlayerEditor({ playerId, ...options }) {
  const params = { teamId: 'team-1', playerId };
  return renderTeamDetail({ topRoutes: [{ name: 'PlayerEditor', params }], ...options });
}

/** In the open picker, chooses the song and accepts its default clip: two presses. */
export async function chooseSong(title) {
  await pressControl(new RegExp(`^${title},`));
  await pressControl('Use this clip');
}

/** In the open Plans screen, buys the tier and returns to the previous screen. */
export async function purchaseTier(tierLabel) {
  await pressControl(`Subscribe to ${tierLabel}`);
  await pressControl('Continue');
}
