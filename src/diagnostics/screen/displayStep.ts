import { observeUntil } from '@/utils/async';

import type { Step } from '../runner/step';
import type { Verdict } from '../runner/verdict';

export const DISPLAY_COLORS = ['red', 'green', 'blue', 'white', 'black', 'grey'] as const;

export type DisplayColor = (typeof DISPLAY_COLORS)[number];
export type DisplayDefect = 'none' | 'spots' | 'uneven' | 'both';

/** The pages that a tap moves through. `defect` asks which kind, after the user saw one. */
const DISPLAY_PAGES = ['introduction', ...DISPLAY_COLORS, 'question', 'defect'] as const;

export type DisplayPage = (typeof DISPLAY_PAGES)[number];

export type DisplayInput =
  { type: 'advance' } | { type: 'repeatColors' } | { type: 'answer'; defect: DisplayDefect };

function createVerdict(isDefective: boolean): Verdict {
  return { status: isDefective ? 'fail' : 'pass', method: 'manual' };
}

export const displayStep: Step<DisplayPage, DisplayInput> = {
  id: 'display',
  testKeys: ['dead_pixels', 'display_uniformity'],
  async runProcedure({ signal, reportProgress, subscribeToInput, waitUntimed }) {
    let page: DisplayPage = 'introduction';
    reportProgress(page);

    const lastInput = await waitUntimed(
      observeUntil(subscribeToInput, signal, input => {
        if (input.type === 'answer') return page === 'question' || page === 'defect';
        const nextPage = DISPLAY_PAGES[DISPLAY_PAGES.indexOf(page) + 1] ?? page;
        page = input.type === 'repeatColors' ? DISPLAY_COLORS[0] : nextPage;
        reportProgress(page);
        return false;
      })
    );
    if (lastInput?.type !== 'answer') return {};

    const { defect } = lastInput;
    return {
      dead_pixels: createVerdict(defect === 'spots' || defect === 'both'),
      display_uniformity: createVerdict(defect === 'uneven' || defect === 'both'),
    };
  },
};
