import { combineReducers, configureStore } from '@reduxjs/toolkit';

import { gamesReconciled } from '../features/game/activeGamesSlice';
import { playbackReducer } from '../features/playback/playbackSlice';
import { isRecordsAction } from '../features/records/recordsSlice';
import { songsReducer } from '../features/songs/songsSlice';
import { storageStatusReducer } from './storageStatusSlice';
import { toastReducer } from './toastSlice';

function createRootReducer(persistedReducers) {
  const reduceSlices = combineReducers({
    ...persistedReducers,
    playback: playbackReducer,
    songs: songsReducer,
    storageStatus: storageStatusReducer,
    toast: toastReducer,
  });

  // Active games follow a change of the records within the same dispatch, so no subscriber sees a
  // game that refers to a deleted team or player.
  return (state, action) => {
    const nextState = reduceSlices(state, action);
    return isRecordsAction(action)
      ? reduceSlices(nextState, gamesReconciled({ records: nextState.records }))
      : nextState;
  };
}

export function createStore(services) {
  return configureStore({
    reducer: createRootReducer(services.persistence.reducers),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse every record on every action, which delays Play in debug builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(services.persistence.flushMiddleware),
  });
}
