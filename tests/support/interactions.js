import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with this role and accessible name, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = name => pressControl('button', name);

/** Replaces the text of the input with this label. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
