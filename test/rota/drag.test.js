import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { RowHeader } from '../../src/features/rota/components/RowHeader';
import { buildManagerProfile } from '../factories/profiles';
import { buildRotaShift, buildRotaWeek } from '../factories/rotaWeeks';
import { advanceTime, pressButton } from '../support/interactions';
import { apiMock, listRequestBodies, renderApp } from '../support/renderApp';
import { mockRotaWeek } from '../support/rotaApi';

jest.mock('expo-haptics');
// Each render of a row renders its header once, so this spy counts row renders.
jest.mock('../../src/features/rota/components/RowHeader', () => ({
  RowHeader: jest.fn(jest.requireActual('../../src/features/rota/components/RowHeader').RowHeader),
}));

// Points in a 390 pt grid whose rows are open shifts, Amara, Priya and Tom.
const TOM_WEDNESDAY = { x: 183, y: 213 };
const PRIYA_THURSDAY = { x: 228, y: 152 };
const AMARA_FRIDAY = { x: 273, y: 91 };
const SOURCE_LABEL = /^Tom Hale, Wednesday 13 January, 09:00/;
const TARGET_LABEL = /^Amara Osei, Friday 15 January, 09:00/;
const SETTLE_DELAY_MS = 50;
const TOUCHES_DOWN_EVENT_TYPE = 1;

const listRenderedRowNames = () => [...new Set(RowHeader.mock.calls.map(([{ name }]) => name))];

// `fireGestureHandler` always completes a gesture; these are its events, sent one at a time.
async function emitGestureEvent(eventName, event) {
  const { handlerTag } = getByGestureTestId('shiftDrag');
  await act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
  await advanceTime(SETTLE_DELAY_MS);
}

const changeGestureState = (oldState, state, point) =>
  emitGestureEvent('onGestureHandlerStateChange', { oldState, state, ...point });
const emitTouchDown = (point) =>
  emitGestureEvent('onGestureHandlerEvent', { eventType: TOUCHES_DOWN_EVENT_TYPE, allTouches: [point] });
const moveDrag = (point) => emitGestureEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...point });

async function startDrag(point, activationPoint = point) {
  await emitTouchDown(point);
  await changeGestureState(State.BEGAN, State.ACTIVE, activationPoint);
}

async function dragShift(sourcePoint, targetPoint, finalState = State.END) {
  await startDrag(sourcePoint);
  await changeGestureState(State.ACTIVE, finalState, targetPoint);
}

/** Accepts each move, and responds once `responseTrigger` has resolved. */
function mockAcceptedMoves({ warnings = [], responseTrigger } = {}) {
  apiMock.onPut('/shifts/shift-1').reply(async ({ data }) => {
    await responseTrigger;
    const { membershipId, date, version } = JSON.parse(data);
    const shift = buildRotaShift({ membershipId, date, version: version + 1, state: 'draft' });
    const rotaWeek = buildRotaWeek({ shifts: [shift], draft: { changeCount: 1, notifiedCount: 2 } });
    return [200, { rotaWeek: mockRotaWeek(rotaWeek), shiftId: shift.id, warnings }];
  });
}

beforeEach(async () => {
  mockRotaWeek(buildRotaWeek());
  await renderApp({ profile: buildManagerProfile() });
  await screen.findByLabelText(SOURCE_LABEL);
  fireEvent(screen.getByTestId('rotaGrid'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  await advanceTime(SETTLE_DELAY_MS);
  RowHeader.mockClear();
  impactAsync.mockClear();
});

it('renders no row during a drag', async () => {
  await startDrag(TOM_WEDNESDAY);
  await moveDrag(PRIYA_THURSDAY);
  await moveDrag(AMARA_FRIDAY);

  expect(screen.getByTestId('dragOverlay', { includeHiddenElements: true })).toHaveTextContent('09:0017:00');
  expect(listRenderedRowNames()).toEqual([]);
});

it('drags the pressed tile when the pointer enters the next cell before activation', async () => {
  await startDrag({ ...TOM_WEDNESDAY, x: 201 }, { ...TOM_WEDNESDAY, x: 209 });

  expect(screen.getByTestId('dragOverlay', { includeHiddenElements: true })).toHaveTextContent('09:0017:00');
});

it('does not move the previously dragged shift when a failed gesture activates', async () => {
  // Reanimated logs a warning for `stateManager.fail` under Jest.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await dragShift(TOM_WEDNESDAY, TOM_WEDNESDAY);

  await emitTouchDown(AMARA_FRIDAY);
  await changeGestureState(State.FAILED, State.ACTIVE, AMARA_FRIDAY);
  await changeGestureState(State.ACTIVE, State.END, AMARA_FRIDAY);

  expect(listRequestBodies('put', '/shifts/shift-1')).toEqual([]);
});

it('renders only the source and target rows for a drop, its response and the refetch', async () => {
  mockAcceptedMoves();

  await dragShift(TOM_WEDNESDAY, AMARA_FRIDAY);
  await screen.findByText('1 unpublished change');

  expect(listRenderedRowNames()).toEqual(['Amara Osei', 'Tom Hale']);
  expect(impactAsync).toHaveBeenCalledTimes(2);
});

it('shows a move before the response, and reverts it on refusal', async () => {
  let sendResponse;
  apiMock.onPut('/shifts/shift-1').reply(() => new Promise((resolve) => (sendResponse = resolve)));
  await dragShift(TOM_WEDNESDAY, AMARA_FRIDAY);
  expect(screen.getByLabelText(TARGET_LABEL)).toBeVisible();

  sendResponse([409, { code: 'member_absent', message: 'Amara is away then.' }]);

  expect(await screen.findByLabelText(SOURCE_LABEL)).toBeVisible();
  expect(screen.getByText('Amara is away then.')).toBeOnTheScreen();
});

it('sends a second move with the version that the first response returns', async () => {
  let sendResponses;
  mockAcceptedMoves({ responseTrigger: new Promise((resolve) => (sendResponses = resolve)) });
  await dragShift(TOM_WEDNESDAY, PRIYA_THURSDAY);
  await dragShift(PRIYA_THURSDAY, AMARA_FRIDAY);

  sendResponses();
  await advanceTime(SETTLE_DELAY_MS);

  expect(listRequestBodies('put', '/shifts/shift-1')).toMatchObject([{ version: 1 }, { version: 2 }]);
  expect(screen.getByLabelText(TARGET_LABEL)).toBeVisible();
});

it('shows the warnings of a move, and reverts it with Undo', async () => {
  mockAcceptedMoves({ warnings: [{ code: 'overtime', message: '2 h over contract.' }] });
  await dragShift(TOM_WEDNESDAY, AMARA_FRIDAY);
  expect(screen.getByText('Moved to Amara, Fri 15 Jan. 2 h over contract.')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByLabelText(SOURCE_LABEL)).toBeVisible();
});

it('sends nothing for a drop on the source cell or a cancelled gesture', async () => {
  await dragShift(TOM_WEDNESDAY, TOM_WEDNESDAY);
  await dragShift(TOM_WEDNESDAY, AMARA_FRIDAY, State.CANCELLED);

  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(listRequestBodies('put', '/shifts/shift-1')).toEqual([]);
});
