import { CONDITIONS, FAULTS } from '../../dev/faults/faultTable';
import { isFaultCaught, listRowDevices, simulateRow } from '../../dev/faults/judgeRow';
import { ANSWERING_ROLES } from '../../dev/user/createUserContext';

// Each row runs only its own tests here. `npm run bench:verdicts` runs it in a full checkup.
function listCases(rows) {
  return Object.entries(rows).flatMap(([id, row]) =>
    listRowDevices(row).map(spec => ({ id, row, spec, platform: spec.info.platform }))
  );
}

it('has a device for every row', () => {
  const rows = Object.entries({ ...FAULTS, ...CONDITIONS });

  expect(rows.filter(([, row]) => listRowDevices(row).length === 0)).toEqual([]);
});

describe.each(ANSWERING_ROLES)('with the %s user', role => {
  it.each(listCases(FAULTS))('catches $id on $platform', async ({ row, spec }) => {
    const results = await simulateRow(row, spec, role, row.testKeys);

    expect(isFaultCaught(row, spec, role, results)).toBe(true);
  });
});

it.each(listCases(CONDITIONS))('fails nothing under $id on $platform', async ({ row, spec }) => {
  const results = await simulateRow(row, spec, 'truthful', row.testKeys);

  expect(results.filter(({ outcome }) => outcome === 'fail')).toEqual([]);
});
