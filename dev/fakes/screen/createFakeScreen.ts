import { DISPLAY_COLORS, displayStep, type DisplayDefect } from '@/diagnostics/screen/displayStep';
import { multitouchStep } from '@/diagnostics/screen/multitouchStep';
import type { TouchesInput, TouchPoint } from '@/diagnostics/screen/touches';
import { touchGridStep } from '@/diagnostics/screen/touchGridStep';
import type { ScreenService } from '@/services/hardware/hardwareServices';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

const FINGER_POSITIONS: TouchPoint[] = [
  { id: '0', x: 0.17, y: 0.76 },
  { id: '1', x: 0.2, y: 0.42 },
  { id: '2', x: 0.46, y: 0.32 },
  { id: '3', x: 0.73, y: 0.37 },
  { id: '4', x: 0.85, y: 0.55 },
];

const IDLE_SCAN_INTERVAL_MS = 80;

/** The raw readings of the touchscreen are the touches that reach the views. */
export function createFakeScreen(phone: SimulatedPhone) {
  const state = {
    brokenDisplayDefect: 'both' as DisplayDefect,
    /** Where a broken touchscreen reports nothing, as fractions of its height. */
    deadStrip: { top: 0.34, bottom: 0.44 },
    /** Adds a stray point to one in this many touch events. */
    ghostEventInterval: Infinity,
    /** The finger count at which a system gesture cancels the touches. */
    gestureFingerCount: Infinity,
    /** How long the user leaves a touch test alone before starting it. */
    idleMs: 0,
    isAppFullScreen: true,
  };
  let eventCount = 0;

  function senseTouches(fingers: readonly TouchPoint[]): TouchesInput {
    const { top, bottom } = state.deadStrip;
    const points = fingers.filter(
      ({ y }) => phone.isWorking('touchscreen') || y < top || y > bottom
    );
    eventCount += 1;
    if (eventCount % state.ghostEventInterval === 0) {
      points.push({ id: 'ghost', x: phone.random.nextUniform(), y: phone.random.nextUniform() });
    }
    return { type: 'touches', points };
  }

  const getVisibleDefect = () => (phone.isWorking('display') ? 'none' : state.brokenDisplayDefect);

  const service: ScreenService = {
    isAppFullScreen: () => Promise.resolve(state.isAppFullScreen),
    setFullBrightness: phone.createActivitySwitch('Screen at full brightness'),
  };

  const touchGridScript = defineUserScript(touchGridStep, {
    async performStep({ waitForProgress, sendGesture, waitFor }) {
      const { columnCount, touchedCells, stage } = await waitForProgress(() => true);
      while (stage === 'handsOff') {
        sendGesture(senseTouches([]));
        await waitFor(IDLE_SCAN_INTERVAL_MS);
      }
      await waitFor(state.idleMs);
      const rowCount = touchedCells.length / columnCount;
      for (let index = 0; index < touchedCells.length; index += 1) {
        const rowIndex = Math.floor(index / columnCount);
        const offset = ((index % columnCount) + 0.5) / columnCount;
        const x = rowIndex % 2 === 0 ? offset : 1 - offset;
        await waitFor(USER_DURATIONS_MS.touchGrid / touchedCells.length);
        sendGesture(senseTouches([{ id: '0', x, y: (rowIndex + 0.5) / rowCount }]));
      }
    },
  });

  const multitouchScript = defineUserScript(multitouchStep, {
    async performStep({ sendGesture, waitFor }) {
      await waitFor(state.idleMs);
      for (let count = 1; count <= FINGER_POSITIONS.length; count += 1) {
        await waitFor(USER_DURATIONS_MS.gesture / FINGER_POSITIONS.length);
        // React Native reports an empty list, and only then the cancellation.
        const isCancelled = count >= state.gestureFingerCount;
        sendGesture(senseTouches(isCancelled ? [] : FINGER_POSITIONS.slice(0, count)));
        if (isCancelled) sendGesture({ type: 'cancel' });
      }
    },
  });

  const displayScript = defineUserScript(displayStep, {
    async performStep({ instruction, isAffirming, tapButton }) {
      const defect = isAffirming ? 'none' : getVisibleDefect();
      if (instruction === 'viewColors') {
        for (let pageIndex = 0; pageIndex <= DISPLAY_COLORS.length; pageIndex += 1) {
          await tapButton({ type: 'advance' });
        }
      } else if (instruction === 'judgeColors' && defect !== 'none') {
        await tapButton({ type: 'advance' });
      } else {
        await tapButton({ type: 'answer', defect });
      }
    },
  });

  return { service, state, userScripts: [touchGridScript, multitouchScript, displayScript] };
}
