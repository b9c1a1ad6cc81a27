import { displayStep } from '@/diagnostics/screen/displayStep';
import { multitouchStep } from '@/diagnostics/screen/multitouchStep';
import { touchGridStep } from '@/diagnostics/screen/touchGridStep';

import { presentStep, type ResultDrawings } from '../runner/stepPresentation';

import { DisplayActions } from './DisplayActions';
import { DisplayOverlay, DisplayView, isColorPage } from './DisplayViews';
import { MultitouchOverlay, MultitouchView } from './MultitouchViews';
import { TouchGridOverlay } from './TouchGridOverlay';
import { TouchGridView, TouchResultDrawing } from './TouchMap';

export const screenPresentations = {
  touchGrid: presentStep(touchGridStep, {
    View: TouchGridView,
    Overlay: TouchGridOverlay,
  }),
  multitouch: presentStep(multitouchStep, {
    View: MultitouchView,
    Overlay: MultitouchOverlay,
  }),
  display: presentStep(displayStep, {
    View: DisplayView,
    Overlay: DisplayOverlay,
    needsOverlay: isColorPage,
    Actions: DisplayActions,
  }),
};

export const screenDrawings: ResultDrawings = { touch_grid: TouchResultDrawing };
