import { loadStatusChanged } from '../../store/storageStatusSlice';
import { restoreGames } from '../game/gameCommands';
import { deleteUnusedPhotos } from '../players/photoCommands';
import { resumePendingErase } from './eraseCommands';

const readSlices =
  () =>
  async (dispatch, getState, { persistence }) => {
    await dispatch(resumePendingErase());
    return persistence.readSlices();
  };

/**
 * Loads the stored slices into the store. After a failed read nothing is written, unless
 * `skipUnreadable` is set, which starts the unreadable slices empty under new keys.
 */
export const loadStoredState =
  ({ skipUnreadable = false } = {}) =>
  async (dispatch, getState, { persistence }) => {
    dispatch(loadStatusChanged({ loadStatus: 'loading' }));
    const statusBySliceName = await dispatch(readSlices()).catch(() => null);
    if (statusBySliceName === null) {
      dispatch(loadStatusChanged({ loadStatus: 'unreadable', areRecordsUnreadable: true }));
      return;
    }

    const statuses = Object.values(statusBySliceName);
    if (statuses.includes('newerVersion')) {
      dispatch(loadStatusChanged({ loadStatus: 'newerVersion' }));
      return;
    }
    if (statuses.includes('unreadable') && !skipUnreadable) {
      const areRecordsUnreadable = statusBySliceName.records === 'unreadable';
      dispatch(loadStatusChanged({ loadStatus: 'unreadable', areRecordsUnreadable }));
      return;
    }

    await persistence.startPersisting({ dispatch, getState });
    dispatch(restoreGames());
    dispatch(loadStatusChanged({ loadStatus: 'ready' }));
    // A recovery copy may refer to photos that the current records do not.
    if (!persistence.hasRecoveryCopy('records')) {
      dispatch(deleteUnusedPhotos());
    }
  };
