import { createSlice } from '@reduxjs/toolkit';

export const authSessionSlice = createSlice({
  name: 'authSession',
  initialState: { isRestored: false, tokens: null },
  reducers: {
    restoreTokens: (_state, { payload: tokens }) => ({ isRestored: true, tokens }),
    setTokens(state, { payload: { accessToken, refreshToken } }) {
      state.tokens = { accessToken, refreshToken };
    },
    clearTokens(state) {
      state.tokens = null;
    },
  },
  selectors: {
    selectTokens: (state) => state.tokens,
    selectIsSignedIn: (state) => state.tokens !== null,
    selectIsAuthSessionRestored: (state) => state.isRestored,
  },
});

export const { restoreTokens, setTokens, clearTokens } = authSessionSlice.actions;
export const { selectTokens, selectIsSignedIn, selectIsAuthSessionRestored } = authSessionSlice.selectors;
