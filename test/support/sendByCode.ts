import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './renderApp';

export async function enterCode(text) {
  await pressButton('Send to shop');
  fireEvent.changeText(screen.getByLabelText('Code from the shop'), text);
}

export async function sendByCode(text) {
  await enterCode(text);
  await pressButton('Agree and send');
}
