import { createSlice } from '@reduxjs/toolkit';

export const clockQueueSlice = createSlice({ name: 'clockQueue', initialState: {}, reducers: {} });
