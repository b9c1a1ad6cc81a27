import { observeUntil } from '@/utils/async';

import type { Step, StepContext } from '../runner/step';

import { waitForFullScreen } from './waitForFullScreen';

/** One question answers both, so a run always includes both. */
export const DISPLAY_TEST_KEYS = ['dead_pixels', 'display_uniformity'] as const;

export const DISPLAY_COLORS = ['red', 'green', 'blue', 'white', 'black', 'grey'] as const;

export type DisplayColor = (typeof DISPLAY_COLORS)[number];
export type DisplayDefect = 'none' | 'spots' | 'uneven' | 'both';

/** The pages that a tap moves through. `defect` asks which kind, after the user saw one. */
const DISPLAY_PAGES = ['introduction', ...DISPLAY_COLORS, 'question', 'defect'] as const;

export type DisplayPage = (typeof DISPLAY_PAGES)[number];

export type DisplayInput =
  { type: 'advance' | 'repeatColors' } | { type: 'answer'; defect: DisplayDefect | 'cannotTell' };

const DEFECTS_BY_TEST = { dead_pixels: 'spots', display_uniformity: 'uneven' } as const;

function getPageInstruction(page: DisplayPage) {
  if (page === 'question') return 'judgeColors';
  return page === 'defect' ? 'nameDefect' : 'viewColors';
}

/** Resolves to null when the attempt ends before an answer. */
async function showPages(context: StepContext<DisplayPage, DisplayInput>) {
  let page: DisplayPage = 'introduction';
  context.reportProgress(page);
  const lastInput = await observeUntil(context.subscribeToInput, context.signal, input => {
    if (input.type === 'answer') return page === 'question' || page === 'defect';
    const nextPage = DISPLAY_PAGES[DISPLAY_PAGES.indexOf(page) + 1] ?? page;
    page = input.type === 'repeatColors' ? DISPLAY_COLORS[0] : nextPage;
    context.reportProgress(page);
    context.showInstruction(getPageInstruction(page));
    return false;
  });
  return lastInput?.type === 'answer' ? lastInput.defect : null;
}

export const displayStep: Step<DisplayPage, DisplayInput> = {
  id: 'display',
  stage: 'screen',
  getInstruction: () => 'viewColors',
  async runProcedure(context) {
    const { screen } = context.services;
    if (!(await waitForFullScreen(context))) return;
    try {
      await screen.setFullBrightness(true);
      const defect = await context.waitUntimed(showPages(context));
      if (defect === null) return;
      for (const testKey of DISPLAY_TEST_KEYS) {
        const isDefective = defect === 'both' || defect === DEFECTS_BY_TEST[testKey];
        context.reportVerdict(
          testKey,
          defect === 'cannotTell'
            ? { status: 'skipped', reason: 'cannot_tell' }
            : { status: isDefective ? 'fail' : 'pass', method: 'manual' }
        );
      }
    } finally {
      await screen.setFullBrightness(false);
    }
  },
};
