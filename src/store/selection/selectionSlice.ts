import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../session/sessionSlice';

const initialState: { netIds: string[] } = { netIds: [] };

/** The nets that the next bulk action applies to, newest first. Scan many and the Net list share it. */
export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    netsSelected: (state, { payload }: PayloadAction<string[]>) => {
      state.netIds = [...new Set([...payload, ...state.netIds])];
    },
    netsDeselected: (state, { payload }: PayloadAction<string[]>) => {
      const deselectedIds = new Set(payload);
      state.netIds = state.netIds.filter((netId) => !deselectedIds.has(netId));
    },
    selectionCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectSelectedNetIds: (state) => state.netIds,
  },
});

export const { netsSelected, netsDeselected, selectionCleared } = selectionSlice.actions;
export const { selectSelectedNetIds } = selectionSlice.selectors;
