// SCAFFOLD (photoImport)
import { createSlice } from '@reduxjs/toolkit';

export const importDraftSlice = createSlice({
  name: 'importDraft',
  initialState: {},
  reducers: {},
});
