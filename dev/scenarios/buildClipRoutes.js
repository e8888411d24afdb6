const PLAYER_PARAMS = { teamId: 'comets', playerId: 'comets-1' };
const CLIP_REQUEST = {
  ...PLAYER_PARAMS,
  returnRouteName: 'PlayerEditor',
  field: 'clip',
  ownerLabel: 'Aria · #7',
};

/** The stack in which a sample player's editor has opened the picker or the trimmer. */
export function buildClipRoutes(routeName, params) {
  return [
    { name: 'Teams' },
    { name: 'PlayerEditor', params: PLAYER_PARAMS },
    { name: routeName, params: { clipRequest: CLIP_REQUEST, ...params } },
  ];
}
