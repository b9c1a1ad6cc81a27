import { parseArgs } from 'node:util';

import { createPayload } from '@probewise/core';

import { DEVICE_IDS } from '../devices';
import { CONDITIONS, FAULTS, isRowApplicable } from '../faults/faultTable';
import { simulateCheckup } from '../simulateCheckup';
import { createSimulator } from '../simulator';
import { ANSWERING_ROLES } from '../user/createUserContext';

import { parseChoice } from './parseChoice';
import { printJsonLine, runCommand } from './runCommand';

runCommand(async commandArguments => {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      fault: { type: 'string', multiple: true, default: [] },
      condition: { type: 'string', multiple: true, default: [] },
      user: { type: 'string', default: 'truthful' },
    },
  });
  const deviceId = parseChoice('device', positionals.join(' '), DEVICE_IDS);
  const simulator = createSimulator(deviceId);
  const role = parseChoice('user', values.user, ANSWERING_ROLES);
  for (const [kind, rows] of [
    ['fault', FAULTS],
    ['condition', CONDITIONS],
  ] as const) {
    for (const text of values[kind]) {
      const id = parseChoice(kind, text, Object.keys(rows));
      const row = rows[id];
      if (row !== undefined && isRowApplicable(row, simulator.phone.spec)) {
        row.setEnabled(simulator, true);
      } else {
        console.warn(`The ${kind} "${id}" does not apply to ${deviceId}, and is ignored.`);
      }
    }
  }

  const { record } = await simulateCheckup(simulator, undefined, role);
  printJsonLine(createPayload(record));
});
