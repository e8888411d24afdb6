import { accountReducer, validateAccount } from '../features/account/accountSlice';
import { activeGamesReducer, validateActiveGames } from '../features/game/activeGamesSlice';
import { settingsReducer, validateSettings } from '../features/game/settingsSlice';
import { entitlementReducer, validateEntitlement } from '../features/plans/entitlementSlice';
import { recordsReducer } from '../features/records/recordsSlice';
import { validateRecords } from '../features/records/recordValidators';

export const FORMAT_VERSION = 1;

/**
 * The slices that survive a restart, each under its own storage key, in the order they are written.
 * `records` comes first, so a finished game is stored before its active game is removed.
 *
 * To change a slice's format, increment FORMAT_VERSION, add `[FORMAT_VERSION]: state => nextState`
 * to its `migrations`, and add a fixture of the new version to test/fixtures.
 */
export const STORED_SLICES = {
  records: { reducer: recordsReducer, validateState: validateRecords, migrations: {} },
  activeGames: { reducer: activeGamesReducer, validateState: validateActiveGames, migrations: {} },
  entitlement: { reducer: entitlementReducer, validateState: validateEntitlement, migrations: {} },
  account: { reducer: accountReducer, validateState: validateAccount, migrations: {} },
  settings: { reducer: settingsReducer, validateState: validateSettings, migrations: {} },
};
