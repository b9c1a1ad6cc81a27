import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documentAdapter } from '@/services/documents/documentAdapter';

import { createSimulator } from '../../dev/simulator';
import { createTestRecord } from '../support/records';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { seedStorage } from '../support/seedStorage';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ERROR_MESSAGE = 'That didn’t work. Please try again.';
const JSON_BUTTON = 'Export data file (JSON)';

const listSharedFiles = () => shareAsync.mock.calls.map(([uri]) => new File(uri));
const getButton = name => screen.getByRole('button', { name });

beforeEach(async () => {
  // expo-print writes a file with a random name to the cache's `Print` directory.
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'Print', `${crypto.randomUUID()}.pdf`);
    file.create({ intermediates: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
  // expo-sharing resolves without a value, whether the user shares or cancels.
  shareAsync.mockReset().mockResolvedValue(undefined);
  documentAdapter.deleteExports();

  const simulator = createSimulator('iphone-pro', seedStorage([createTestRecord()]));
  simulator.services.documents = documentAdapter;
  await renderApp(simulator);
  await pressButton(/Last full checkup/);
});

it('shares the printed report under the ID of the checkup', async () => {
  await pressButton('Share report');

  const [file] = listSharedFiles();
  expect(file.name).toMatch(/^Probewise-\w{4}-\w{4}\.pdf$/);
  expect(await file.text()).toContain('No problems found');
});

it('shares again after a cancelled share, and keeps one file', async () => {
  await pressButton('Share report');

  await pressButton('Share report');

  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(new Directory(Paths.cache, 'Print').list()).toHaveLength(1);
});

describe.each([
  ['printing', printToFileAsync],
  ['the share sheet', shareAsync],
])('when %s never settles', (_name, libraryFunction) => {
  beforeEach(async () => {
    libraryFunction.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Share report');
  });

  it('leaves the other export enabled', () => {
    expect(getButton(JSON_BUTTON)).toBeEnabled();
  });

  it('enables the button again after 5 s', async () => {
    expect(getButton('Share report')).toBeDisabled();

    await advanceTime(5000);

    expect(getButton('Share report')).toBeEnabled();
  });
});

it('says so when Android refuses a share because another is in progress', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await pressButton('Share report');

  expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
});

it('removes the shared files with all data', async () => {
  await pressButton('Share report');
  await pressButton(JSON_BUTTON);
  expect(listSharedFiles().map(file => file.exists)).toEqual([true, true]);

  for (const name of ['Back', 'Settings', /^Delete all data/, 'Delete all'])
    await pressButton(name);

  expect(listSharedFiles().map(file => file.exists)).toEqual([false, false]);
});
