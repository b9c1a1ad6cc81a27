import { CameraView } from 'expo-camera';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { observeUntil, raceWithTimeout } from '@/utils/async';
import { createEmitter } from '@/utils/emitter';

import type { CameraPreviewService, PreviewTarget } from './cameraServices';

const OPEN_TIMEOUT_MS = 4000;

/** expo-camera releases the camera shortly after its view unmounts, and sends no event for it. */
const RELEASE_DELAY_MS = 200;

interface PreviewState {
  target: PreviewTarget;
  isReady: boolean;
  isTorchOn: boolean;
}

export function createPreviewAdapter(): CameraPreviewService {
  let state: PreviewState | null = null;
  const stateChanges = createEmitter();
  const mountResults = createEmitter<boolean>();

  function setState(newState: PreviewState | null): void {
    state = newState;
    stateChanges.emit();
  }

  function updateState(changes: Partial<PreviewState>): void {
    if (state !== null) setState({ ...state, ...changes });
  }

  function Preview() {
    const preview = useSyncExternalStore(stateChanges.subscribe, () => state);
    if (preview === null) return null;
    return (
      <CameraView
        style={[StyleSheet.absoluteFill, !preview.isReady && styles.hidden]}
        facing={preview.target.facing}
        selectedLens={preview.target.lensName}
        enableTorch={preview.isTorchOn}
        onCameraReady={() => mountResults.emit(true)}
        onMountError={() => mountResults.emit(false)}
      />
    );
  }

  return {
    View: Preview,
    openPreview: async (target, signal) => {
      const mountResult = observeUntil(mountResults.subscribe, signal, () => true);
      setState({ target, isReady: false, isTorchOn: false });
      const isReady = (await raceWithTimeout(mountResult, OPEN_TIMEOUT_MS)) === true;
      updateState({ isReady });
      return isReady;
    },
    closePreview: () => {
      setState(null);
      return new Promise(resolve => setTimeout(resolve, RELEASE_DELAY_MS));
    },
    setTorch: isTorchOn => updateState({ isTorchOn }),
  };
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
