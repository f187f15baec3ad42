import { fireEventAsync, screen } from '@testing-library/react-native';
import type { Place } from '@wayfinch/common';

/** The label of a row continues after the name. The label of a pin is the name alone. */
export function getRowLabel({ name }: Pick<Place, 'name'>): RegExp {
  return new RegExp(`^${name}, `);
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export async function pressText(text: string): Promise<void> {
  await fireEventAsync.press(await screen.findByText(text));
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
