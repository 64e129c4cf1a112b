import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** True until Firebase has read the stored sign-in. */
  isRestoring: boolean;
  uid: string | null;
}

const initialState: SessionState = { isRestoring: true, uid: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSignedInUid: (_, { payload }: PayloadAction<string | null>) => ({
      isRestoring: false,
      uid: payload,
    }),
  },
});

export const { setSignedInUid } = sessionSlice.actions;
