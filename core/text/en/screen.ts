import {
  TOUCH_LIMITS,
  type SCREEN_REASONS,
  type ScreenMeasurements,
} from '../../model/areas/screen';
import type { AreaTexts } from '../areaTexts';

export const screenTexts = {
  tests: {
    touch_grid: {
      name: 'Touch screen',
      description: 'Every part of the screen must feel your finger',
      passed: 'All {{cellCount}} areas responded',
      failedManually: '{{missedCellCount}} of {{cellCount}} areas did not respond',
      timedOut: '{{missedCellCount}} of {{cellCount}} areas did not respond in time',
      limitation:
        'A dead strip narrower than one square of the grid, or a rare ghost touch, can go unnoticed.',
      affects: 'Typing, tapping and swiping in the areas that did not respond.',
    },
    multitouch: {
      name: 'Multitouch',
      description: 'Counts fingers on the screen at once',
      passed: 'Tracked {{peakTouchCount}} fingers at once',
      failedManually: 'Tracked {{peakTouchCount}} of {{requiredTouchCount}} fingers',
      timedOut: 'Tracked {{peakTouchCount}} of {{requiredTouchCount}} fingers',
      affects: 'Pinching to zoom, fast typing and games.',
    },
    dead_pixels: {
      name: 'Dead pixels',
      description: 'You look for spots on six solid colours',
      passedManually: 'No spots on any of six colours',
      failedManually: 'Spots or lines were seen',
      affects: 'The marks stay visible in every app. Only a new display removes them.',
    },
    display_uniformity: {
      name: 'Display evenness',
      description: 'You look for patches and burn-in on six solid colours',
      passedManually: 'Even on all six colours',
      failedManually: 'Uneven areas were seen',
      affects: 'Patches and burn-in show on plain backgrounds. Only a new display removes them.',
    },
  },
  reasons: {
    system_gesture: {
      summary: 'A system gesture took over',
      advice:
        'Turn off gestures that use several fingers in Settings, such as three-finger screenshot or four-finger multitasking. Then try again.',
    },
    touch_unfinished: {
      summary: 'The time ran out before you had finished',
      advice: 'Try again. Record a fault only if the screen ignored your fingers.',
    },
    ghost_touches: {
      summary: 'The screen senses touches that nobody makes',
      advice:
        'Unplug any charger, and wipe the screen dry. Then try again, and lift your hands when asked.',
    },
    app_in_window: {
      summary: 'Probewise doesn’t fill the screen',
      advice:
        'Leave split screen, enlarge its window or hold the device upright, so that the whole screen is tested.',
    },
  },
  measurements: {
    cellCount: { label: 'Areas tested' },
    missedCellCount: { label: 'Areas without a response', limit: 'None' },
    peakTouchCount: { label: 'Most fingers at once', limit: 'At least {{requiredTouchCount}}' },
    requiredTouchCount: null,
    columnCount: null,
    touchedCellMap: null,
    ghostTouchCount: {
      label: 'Touches with hands off',
      limit: `None in ${TOUCH_LIMITS.handsOffSec} seconds`,
    },
  },
} as const satisfies AreaTexts<typeof SCREEN_REASONS, ScreenMeasurements>;
