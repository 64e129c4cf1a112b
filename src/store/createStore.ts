import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';

import { importDraftSlice } from './importDraftSlice';
import { sessionSlice, setSignedInUid } from './sessionSlice';
import { uploadQueueSlice } from './uploadQueueSlice';

const combinedReducer = combineSlices(sessionSlice, uploadQueueSlice, importDraftSlice);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = EnhancedStore<RootState>;
export type AppDispatch = AppStore['dispatch'];

/** Every slice resets when the account changes, so nothing of one account reaches the next. */
export function createStore(): AppStore {
  return configureStore<RootState>({
    reducer: (state, action) => {
      const isAccountChange = setSignedInUid.match(action) && action.payload !== state?.session.uid;
      return combinedReducer(isAccountChange ? undefined : state, action);
    },
    // In development these checks traverse the whole upload queue on each progress action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
