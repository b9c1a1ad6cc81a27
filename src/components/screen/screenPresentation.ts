import { displayStep } from '@/diagnostics/screen/displayStep';
import { multitouchStep } from '@/diagnostics/screen/multitouchStep';
import { touchGridStep } from '@/diagnostics/screen/touchGridStep';

import { presentStep, type AreaPresentation } from '../runner/stepPresentation';

import { DisplayActions } from './DisplayActions';
import { DisplayOverlay, DisplayView, isColorPage } from './DisplayViews';
import { MultitouchOverlay, MultitouchView } from './MultitouchViews';
import { TouchGridOverlay } from './TouchGridOverlay';
import { TouchGridView, TouchResultDrawing } from './TouchMap';

export const screenPresentation: AreaPresentation = {
  steps: [
    presentStep(touchGridStep, {
      View: TouchGridView,
      Overlay: TouchGridOverlay,
      getInstruction: t => t('screen.touchGrid.instruction'),
    }),
    presentStep(multitouchStep, {
      View: MultitouchView,
      Overlay: MultitouchOverlay,
      getInstruction: t => t('screen.multitouch.instruction'),
    }),
    presentStep(displayStep, {
      View: DisplayView,
      Overlay: DisplayOverlay,
      isOverlayOpen: isColorPage,
      Actions: DisplayActions,
      getTitle: t => t('screen.display.title'),
      getInstruction: t => t('screen.display.instruction'),
    }),
  ],
  resultDrawings: { touch_grid: TouchResultDrawing },
};
