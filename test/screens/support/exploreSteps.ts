import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Place } from '@wayfinch/common';

/** The label of a row continues after the name. The label of a pin is the name alone. */
export function getRowLabel({ name }: Pick<Place, 'name'>): RegExp {
  return new RegExp(`^${name}, `);
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

/** A save finishes in a microtask, so the press runs in an asynchronous `act`. */
export async function pressSave(label: string): Promise<void> {
  const button = await screen.findByLabelText(label);
  await act(() => Promise.resolve(fireEvent.press(button)));
}

export async function pressText(text: string): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}
