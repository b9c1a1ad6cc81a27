import { createPayload } from '@probewise/core';

import { openFinishedCheckup, pressButton } from '../support/renderApp';

async function exportCheckup(buttonName) {
  const { simulator, record } = await openFinishedCheckup({
    notes: [{ text: 'Dent by the port' }],
  });
  await pressButton(buttonName);
  return { state: simulator.documents.state, record };
}

it('shares the report as a PDF', async () => {
  const { state } = await exportCheckup('Share report');

  expect(state.documents).toMatchObject([
    {
      fileName: expect.stringMatching(/^Probewise-\w{4}-\w{4}\.pdf$/),
      content: expect.stringContaining('Dent by the port'),
    },
  ]);
});

it('shares the payload as JSON', async () => {
  const { state, record } = await exportCheckup('Export data file (JSON)');

  expect(JSON.parse(state.documents[0].content)).toEqual(createPayload(record));
});

it('removes exported files with all data', async () => {
  const { state } = await exportCheckup('Share report');

  for (const name of ['Back', 'Settings', /^Delete all data/, 'Delete all'])
    await pressButton(name);

  expect(state.documents).toEqual([]);
});
