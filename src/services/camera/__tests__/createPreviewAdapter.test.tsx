import { act, render, screen } from '@testing-library/react-native';

import { createPreviewAdapter } from '../createPreviewAdapter';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

beforeEach(() => jest.useFakeTimers());

function startPreview() {
  const preview = createPreviewAdapter();
  render(<preview.View />);
  const target = { facing: 'back', lensName: 'Back Telephoto Camera' };
  let opening;
  act(() => void (opening = preview.openPreview(target, new AbortController().signal)));
  return { preview, opening };
}

it('selects the lens by its localized name', () => {
  startPreview();

  expect(screen.root.props).toMatchObject({
    facing: 'back',
    selectedLens: 'Back Telephoto Camera',
  });
});

it.each([
  ['onCameraReady', true],
  ['onMountError', false],
])('resolves on %s to %s', async (eventName, expected) => {
  const { opening } = startPreview();

  await act(async () => screen.root.props[eventName]());

  expect(await opening).toBe(expected);
});

it('resolves to false when the camera sends no event', async () => {
  const { opening } = startPreview();

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await opening).toBe(false);
});

it('passes the torch state to the camera', () => {
  const { preview } = startPreview();

  act(() => preview.setTorch(true));

  expect(screen.root.props.enableTorch).toBe(true);
});

it('unmounts the camera on close', () => {
  const { preview } = startPreview();

  act(() => void preview.closePreview());

  expect(screen.toJSON()).toBeNull();
});
