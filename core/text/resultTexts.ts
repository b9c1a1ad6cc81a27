import type { TestKey } from '../model/catalog';

import type { TestTexts } from './areaTexts';
import { audioTexts } from './en/audio';
import { cameraTexts } from './en/camera';
import { commonTexts } from './en/common';
import { connectivityTexts } from './en/connectivity';
import { depthTexts } from './en/depth';
import { hardwareTexts } from './en/hardware';
import { screenTexts } from './en/screen';
import { sensorsTexts } from './en/sensors';

/** The i18next namespace `result`, shared by the app, the report, the server and the station. */
export const RESULT_TEXTS = {
  ...commonTexts,
  tests: {
    ...screenTexts.tests,
    ...audioTexts.tests,
    ...cameraTexts.tests,
    ...depthTexts.tests,
    ...hardwareTexts.tests,
    ...sensorsTexts.tests,
    ...connectivityTexts.tests,
  } satisfies Record<TestKey, TestTexts>,
  reasons: {
    ...commonTexts.reasons,
    ...screenTexts.reasons,
    ...audioTexts.reasons,
    ...cameraTexts.reasons,
    ...depthTexts.reasons,
    ...hardwareTexts.reasons,
    ...sensorsTexts.reasons,
    ...connectivityTexts.reasons,
  },
  measurements: {
    ...screenTexts.measurements,
    ...audioTexts.measurements,
    ...cameraTexts.measurements,
    ...depthTexts.measurements,
    ...hardwareTexts.measurements,
    ...sensorsTexts.measurements,
    ...connectivityTexts.measurements,
  },
} as const;
