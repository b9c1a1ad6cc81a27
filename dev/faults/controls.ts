import type { Condition, Fault } from './row';

export const CONTROL_FAULTS: Record<string, Fault> = {
  touch_ghost: {
    label: 'Ghost touches',
    testKeys: ['touch_grid'],
    setEnabled: ({ screen }, isEnabled) => {
      screen.state.ghostEventInterval = isEnabled ? 4 : Infinity;
    },
  },
  key_stuck: {
    label: 'Stuck volume key',
    testKeys: ['button_volume_up'],
    setEnabled: ({ audio }, isEnabled) => {
      audio.volume.state.stuckKey = isEnabled ? 'up' : null;
    },
  },
};

export const CONTROL_CONDITIONS: Record<string, Condition> = {
  idle_user: {
    label: 'Nobody touches the screen for 3 minutes',
    testKeys: ['touch_grid', 'multitouch'],
    setEnabled: ({ screen }, isEnabled) => {
      screen.state.idleMs = isEnabled ? 180_000 : 0;
    },
  },
};
