import type { DEPTH_REASONS, DepthMeasurements } from '../../model/areas/depth';
import type { AreaTexts } from '../areaTexts';

export const depthTexts = {
  tests: {
    depth_sensor: {
      name: 'Depth sensor',
      description: 'Measures the room and looks for blind spots, noise and dropouts',
      passed: 'Measured {{depthSignalPercent}}% of its view and followed movement',
      passedManually: 'The live view looked right',
      failedManually: 'The live view did not look right',
      limitation:
        'Distances were not compared with a ruler, and the very edge of the view is not judged.',
      affects:
        'Measuring and room-scanning apps, augmented reality, portrait photos and focusing in low light.',
    },
    face_mapping: {
      name: 'Face-mapping camera',
      description: 'Maps your face in 3D without saving it',
      passed: 'Mapped {{depthSignalPercent}}% of a face in 3D',
      passedManually: 'The live view looked right',
      failedManually: 'The live view did not look right',
      limitation:
        'Only the part of the view that the face filled was judged. Face unlock needs other parts too, and has its own test.',
      affects: 'Face ID or 3D face unlock, portrait selfies and face effects.',
    },
  },
  reasons: {
    no_frames: {
      summary: 'Switched on, but sent no picture',
      advice: 'Restart the device and try again. If it stays dark, the sensor needs repair.',
    },
    no_signal: {
      summary: 'Measured little or nothing',
      advice:
        'A case, a film or dirt can block the sensor. If it is clean and uncovered, it is probably damaged.',
    },
    frozen: {
      summary: 'Kept sending the same picture',
      advice: 'Restart the device and try again. If it still freezes, the sensor needs repair.',
    },
    dead_zone: {
      summary: 'Blind spot over {{depthBlindSpotPercent}}% of its view',
      advice:
        'One area gave no reading. Look for dirt, a crack or the edge of a case over the sensor.',
    },
    excess_noise: {
      summary: 'Readings were too unsteady',
      advice:
        'Sunlight and smudges can cause this. If it also happens indoors with clean glass, the sensor is faulty.',
    },
    intermittent: {
      summary: 'The signal kept dropping out',
      advice:
        'If nothing was passing over the sensor, it may have a loose connection from a drop or a repair.',
    },
    static_depth: {
      summary: 'Distances did not follow movement',
      advice: 'A working sensor reads a shorter distance as you move towards a wall.',
    },
    flat_face: {
      summary: 'Saw the face as flat',
      advice:
        'A photo of a face does this too. With a real face, it means the camera is not measuring depth.',
    },
    wrong_scale: {
      summary: 'Measured wrong distances',
      advice:
        'A mirror, a photo or a moving vehicle can cause this. Otherwise the sensor may have lost its calibration in a drop or a repair.',
    },
    too_few_frames: {
      summary: 'Sent too few pictures to judge',
      advice: 'Try again, and hold the position for a few seconds.',
    },
    no_face: {
      summary: 'No face was in view',
      advice: 'It needs a face inside the oval, in good indoor light.',
    },
    too_close: {
      summary: 'Could not map a face held very close',
      advice: 'Hold the device about 30 cm from your face.',
    },
    too_far: {
      summary: 'Could not map a distant face',
      advice: 'Hold the device about 30 cm from your face.',
    },
    depth_camera_error: {
      summary: 'The sensor reported an error',
      advice:
        'Close other camera apps or restart the device. If the error comes back every time, the sensor is faulty.',
    },
    depth_overheated: {
      summary: 'Too warm to measure',
      advice:
        'Heat makes this sensor less exact. Let the device cool for a few minutes, then try again.',
    },
    depth_misaligned: {
      summary: 'The app cannot judge this sensor',
      advice:
        'Its 3D and colour pictures have different shapes on this model. That is not a fault. Try a portrait selfie instead.',
    },
    distances_unchecked: {
      summary: 'Works, but distances were not checked',
      advice:
        'To check them too, test again while you take a step towards some furniture in good light.',
    },
  },
  measurements: {
    depthSignalPercent: {
      label: 'Signal',
      value: '{{value}}%',
      limit: 'At least {{depthMinSignalPercent}}%',
    },
    depthDropoutPercent: {
      label: 'Pictures without a signal',
      value: '{{value}}%',
      limit: 'At most {{depthMaxDropoutPercent}}%',
    },
    depthBlindSpotPercent: {
      label: 'Blind spots',
      value: '{{value}}%',
      limit: 'At most {{depthMaxBlindSpotPercent}}%',
    },
    depthNoisePercent: {
      label: 'Steadiness',
      value: '± {{value}}%',
      limit: 'Within {{depthMaxNoisePercent}}% of the distance',
    },
    depthMotionPercent: {
      label: 'Follows movement',
      value: '{{value}}%',
      limit: 'At least {{depthMinMotionPercent}}% of the view',
    },
    depthDistanceFit: {
      label: 'Distances',
      options: {
        consistent: 'Consistent',
        short: 'Too short',
        long: 'Too long',
        warped: 'Distorted',
        unchecked: 'Not checked',
      },
      limit: 'Agree with how the device moved',
    },
    depthMismatchPercent: {
      label: 'Difference between views',
      value: '{{value}}%',
      limit: 'At most {{depthMaxMismatchPercent}}%',
    },
    faceNoiseMm: {
      label: 'Steadiness',
      value: '± {{value}} mm',
      limit: 'Within {{faceMaxNoiseMm}} mm',
    },
    hasFaceRelief: { label: '3D shape', limit: 'At least {{faceMinReliefMm}} mm deep' },
    hasHumanFaceSize: {
      label: 'True to size',
      limit: 'A face of {{faceMinSizeCm}} to {{faceMaxSizeCm}} cm',
    },
    depthSteadySec: {
      label: 'Dropouts',
      value: 'None in {{value}} s',
      limit: 'None in at least {{depthMinSteadySec}} s',
    },
    depthRepeatPercent: {
      label: 'Repeated pictures',
      value: '{{value}}%',
      limit: 'At most {{depthMaxRepeatPercent}}%',
    },
    depthFrameCount: { label: 'Pictures checked', limit: 'At least {{depthMinFrameCount}}' },
    depthMinSignalPercent: null,
    depthMaxDropoutPercent: null,
    depthMaxBlindSpotPercent: null,
    depthMaxNoisePercent: null,
    depthMinMotionPercent: null,
    depthMaxRepeatPercent: null,
    depthMinFrameCount: null,
    depthMinSteadySec: null,
    depthMaxMismatchPercent: null,
    depthCoverageMap: null,
    faceMaxNoiseMm: null,
    faceMinReliefMm: null,
    faceMinSizeCm: null,
    faceMaxSizeCm: null,
  },
} as const satisfies AreaTexts<typeof DEPTH_REASONS, DepthMeasurements>;
