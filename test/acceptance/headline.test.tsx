import { screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { HEADLINE_CASES } from '../support/headlineCases';
import { createTestRecord } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { seedStorage } from '../support/seedStorage';

it.each(HEADLINE_CASES)(
  'shows the same headline for $name on Home, History and Results',
  async ({ options, expected }) => {
    const title = new RegExp(expected.title);
    const expectHeadline = () => {
      expect(screen.getByText(new RegExp(`^${expected.title}`))).toBeOnTheScreen();
      expect(screen.getByLabelText(expected.gradeText)).toBeOnTheScreen();
    };

    await renderApp(createSimulator('iphone-pro', seedStorage([createTestRecord(options)])));
    expectHeadline();
    await pressButton('History');
    expectHeadline();
    await pressButton(title);
    expect(screen.getByText('Results')).toBeOnTheScreen();
    expectHeadline();
  }
);
