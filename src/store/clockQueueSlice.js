import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

const eventAdapter = createEntityAdapter({
  selectId: (event) => event.eventId,
  sortComparer: (first, second) => first.sequence - second.sequence,
});

/** The unacknowledged clock events of every membership on this phone. The clock feature persists them. */
export const clockQueueSlice = createSlice({
  name: 'clockQueue',
  initialState: eventAdapter.getInitialState({ isRestored: false }),
  reducers: {
    restoreClockEvents(state, { payload: events }) {
      eventAdapter.addMany(state, events);
      state.isRestored = true;
    },
    setClockEvents: eventAdapter.setMany,
    removeClockEvents: eventAdapter.removeMany,
  },
  selectors: {
    selectClockEvents: eventAdapter.getSelectors().selectAll,
    selectIsClockQueueRestored: (state) => state.isRestored,
  },
});

export const { restoreClockEvents, setClockEvents, removeClockEvents } = clockQueueSlice.actions;
export const { selectClockEvents, selectIsClockQueueRestored } = clockQueueSlice.selectors;
