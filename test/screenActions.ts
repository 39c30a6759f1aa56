import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces the text of the input named `label`, and leaves the input. */
export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
