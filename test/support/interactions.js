import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is the one in the topmost sheet when a screen has the same control. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export const pressButton = (name) => pressControl('button', name);

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Sets a `DateField` to `YYYY-MM-DD`, or a `TimeField` to `HH:mm`. */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}, `));
  await fillField('Picker value', value);
}

export async function selectOption(label, optionLabel) {
  fireEvent.press(await screen.findByTestId(`${label} select`));
  const options = await screen.findAllByTestId(optionLabel);
  await act(async () => fireEvent.press(options.at(-1)));
}

export const setOnline = (isOnline) => act(async () => onlineManager.setOnline(isOnline));

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

// The query cache is written to storage at most once a second.
export const waitForCachePersistence = () => advanceTime(2500);
