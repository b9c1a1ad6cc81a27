export const privacy = {
  title: 'Privacy policy',
  hint: 'What is kept, and when it leaves this device',
  sections: {
    storedData: {
      title: 'What Probewise keeps',
      text: 'Each checkup keeps its results, a few figures for each test, your cosmetic notes, and the device’s model, system version, storage size and list of parts. They stay on this device and are left out of its cloud backup. There is no account, advertising or tracking.',
    },
    sensors: {
      title: 'Cameras, microphones and location',
      text: 'Pictures, sound and your position are used on this device, and only to run a test. None of them is kept with a result or sent. Neither is a phone number that you call or the name of a network.',
    },
    faceData: {
      title: 'Your face data',
      text: 'The face-mapping test measures your face only while the test is on screen, and only on this device, to check the sensor. No picture or shape of your face is saved, sent or used to identify you. The result keeps a few figures about the sensor. In the unlock test, the system says only whether it recognised you.',
    },
    bluetooth: {
      title: 'Bluetooth',
      text: 'The Bluetooth test only counts nearby signals. It connects to nothing, and keeps no name or address of any device.',
    },
    sharing: {
      title: 'When data leaves this device',
      text: 'A checkup leaves only when you share it, or confirm sending it to a shop with a code or over a cable. The shop then keeps its own copy, so ask the shop to delete that one.',
    },
    errorRecords: {
      title: 'Error records',
      text: 'While crash reporting is on, the app keeps its latest errors on this device. They leave it only if you share them from Settings.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Delete one checkup in History, or everything with “Delete all data”. Removing the app also deletes everything that it keeps.',
    },
  },
} as const;
