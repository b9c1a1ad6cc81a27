import {
  CAMERA_LIMITS,
  type CAMERA_REASONS,
  type CameraMeasurements,
} from '../../model/areas/camera';
import type { AreaTexts } from '../areaTexts';

const LENS_TEXTS = {
  description: 'Must show a sharp, live picture with no fixed marks',
  passed: 'Sharp, live picture with no lines or spots',
  passedManually: 'The picture looked clear and live',
  failedManually: 'The picture was missing or faulty',
  limitation:
    'Haze, faint dust or lines, colours and a shaking stabiliser cannot be seen by this test.',
} as const;

const AIM_ADVICE = 'Uncover the lens and point it at something well lit, with detail.';

export const cameraTexts = {
  tests: {
    camera_main: {
      ...LENS_TEXTS,
      name: 'Main camera',
      affects: 'Most photos and videos, and scanning codes.',
    },
    camera_ultrawide: {
      ...LENS_TEXTS,
      name: 'Ultra-wide camera',
      affects: 'Wide shots, and close-ups on some models.',
    },
    camera_telephoto: {
      ...LENS_TEXTS,
      name: 'Telephoto camera',
      affects: 'Zoomed photos and portraits.',
    },
    camera_front: {
      ...LENS_TEXTS,
      name: 'Front camera',
      passed: 'Sharp, live picture with no lines',
      limitation: 'Spots, haze, faint lines and colours cannot be seen by this test.',
      affects: 'Selfies and video calls.',
    },
    camera_extra: {
      ...LENS_TEXTS,
      name: 'Other cameras',
      affects: 'Special camera modes, such as close-ups or extra zoom.',
    },
    autofocus: {
      name: 'Autofocus',
      description: 'Moves the main lens and compares the sharpness',
      passed: '{{sharpnessRatio}} times sharper in focus',
      passedManually: 'Near and far things came into focus',
      failedManually: 'The picture stayed blurred',
      limitation: 'Only the main camera’s focus was tested, and not whether its stabiliser shakes.',
      affects: 'Sharp photos, and scanning codes and documents.',
    },
    flash: {
      name: 'Flash',
      description: 'Blinks the light on the back while the camera watches',
      passed: 'The camera saw the light blink',
      limitation: 'The light’s full strength and its colour were not tested.',
      passedManually: 'The light blinked',
      failedManually: 'No light was seen',
      affects: 'The torch, and photos in the dark.',
    },
  },
  reasons: {
    picture_missing: {
      summary: 'The camera sent no picture',
      advice: 'Restart the device and retest. If nothing changes, the camera needs repair.',
    },
    picture_black: { summary: 'The picture was black', advice: AIM_ADVICE },
    picture_flat: { summary: 'The picture had no detail', advice: AIM_ADVICE },
    picture_frozen: {
      summary: 'The picture was frozen',
      advice: 'A working camera’s picture follows when you move the device.',
    },
    picture_band: {
      summary: 'Part of the picture was blank or stuck',
      advice: 'Check that no case or finger covers the lens, and point it at something else.',
    },
    picture_stripes: {
      summary: 'Fixed lines ran across the picture',
      advice: 'Lines that stay in every view come from a damaged sensor, which needs replacing.',
    },
    picture_blurred: {
      summary: 'The picture stayed blurred',
      advice: 'Wipe the lens, take off any film and retest. If it stays blurred, it needs repair.',
    },
    picture_spot: {
      summary: 'A dark spot stayed in the picture',
      advice: 'Wipe the lens and retest. A spot that stays is dust or damage inside the camera.',
    },
    view_unchanged: {
      summary: 'Too little movement to check for spots',
      advice: 'Sweep slowly from side to side. A spot on the lens stays put while the room moves.',
    },
    lens_unavailable: {
      summary: 'This camera would not open',
      advice: 'Some makers keep a lens for their own Camera app. Check whether it works there.',
    },
    focus_not_locked: {
      summary: 'The camera never found focus',
      advice: 'Hold still and aim at something well lit, about an arm’s length away.',
    },
    focus_unchanged: {
      summary: 'Focusing did not change the picture',
      advice: 'The lens may be stuck, which often follows a drop.',
    },
    focus_unmeasured: {
      summary: 'The focus could not be measured',
      advice: 'Check in the Camera app that near and far things come into focus.',
    },
    needs_main_camera: {
      summary: 'Needs a picture from the main camera',
      advice: `${AIM_ADVICE} If that camera is broken, skip this test.`,
    },
    torch_unavailable: {
      summary: 'The device has switched the flash off',
      advice: 'That happens when it is hot. Let it cool down, then try again.',
    },
  },
  measurements: {
    pictureCount: { label: 'Pictures checked' },
    pictureBrightnessPercent: {
      label: 'Brightness',
      value: '{{value}}%',
      limit: `At least ${CAMERA_LIMITS.minBrightnessPercent}%`,
    },
    pictureDetail: { label: 'Detail score', limit: `At least ${CAMERA_LIMITS.minDetail}` },
    pictureBlurPercent: {
      label: 'Blur',
      value: '{{value}}% of the picture',
      limit: `At most ${CAMERA_LIMITS.maxBlurPercent}%`,
    },
    spotDarknessPercent: {
      label: 'Darkest patch',
      value: '{{value}}% darker',
      limit: `At most ${CAMERA_LIMITS.maxSpotDarknessPercent}%`,
    },
    flashStepPercent: {
      label: 'Change in brightness',
      value: '{{value}}%',
      limit: `At least ${CAMERA_LIMITS.minFlashStepPercent}%`,
    },
    isFocusLocked: { label: 'Found focus' },
    sharpnessRatio: {
      label: 'Sharper in focus than out of it',
      value: '{{value}} times',
      limit: `At least ${CAMERA_LIMITS.minSharpnessRatio} times`,
    },
  },
} as const satisfies AreaTexts<typeof CAMERA_REASONS, CameraMeasurements>;
