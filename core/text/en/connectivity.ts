import {
  GPS_LIMITS,
  POWER_LIMITS,
  type CONNECTIVITY_REASONS,
  type ConnectivityMeasurements,
} from '../../model/areas/connectivity';
import { getTestDefinition } from '../../model/catalog';
import type { AreaTexts } from '../areaTexts';

const GPS_TIMEOUT_SEC = getTestDefinition('gps').timeoutSec;

export const connectivityTexts = {
  tests: {
    wifi: {
      name: 'Wi-Fi',
      description: 'Must be joined to a network',
      passed: 'Joined to a network',
      limitation:
        'Speed, range and internet access were not tested, so a weak antenna can go unnoticed.',
      affects: 'Getting online without mobile data.',
    },
    cellular_network: {
      name: 'Mobile network',
      description: 'Must be registered on a mobile network',
      passed: 'Registered on a network',
      limitation: 'The device may still be locked to one carrier.',
      affects: 'Calls, texts and mobile data.',
    },
    cellular_call: {
      name: 'Phone call',
      description: 'You make a short call to a number you know',
      passedManually: 'A call connected',
      failedManually: 'A call did not connect',
      affects: 'Making and taking phone calls.',
    },
    bluetooth: {
      name: 'Bluetooth',
      description: 'Must power on, and listens for any nearby device',
      passed: 'On; antenna not tested',
      timedOut: 'Bluetooth never finished starting',
      limitation: 'Pairing and range were not tested, so a weak antenna can go unnoticed.',
      affects: 'Wireless headphones, watches and cars.',
    },
    gps: {
      name: 'GPS',
      description: `Must find an accurate position in ${GPS_TIMEOUT_SEC} seconds`,
      passed: 'Found a position within {{gpsAccuracyM}} m',
      failedManually: `No accurate position in ${GPS_TIMEOUT_SEC} seconds outdoors`,
      limitation: 'A weak antenna can still find a position under a clear sky.',
      timedOut: `No accurate position in ${GPS_TIMEOUT_SEC} seconds outdoors`,
      affects: 'Navigation, and tracking runs and rides.',
    },
    nfc: {
      name: 'NFC',
      description: 'The system must list the chip for contactless payment',
      passed: 'Listed by the system; antenna not tested',
      limitation: 'No card or tag was read. Try a contactless payment to be sure.',
      affects: 'Contactless payments, travel cards and tags.',
    },
    charging_wired: {
      name: 'Cable charging',
      description: 'Power must arrive and hold while you wiggle the plug',
      passed: 'Power arrived through the cable',
      failedManually: 'No power arrived through the cable',
      timedOut: 'No power arrived through the cable',
      limitation: 'Charging speed and data through the port were not tested.',
      affects: 'Charging with a cable. Lint in the port or a faulty cable looks the same.',
    },
    charging_wireless: {
      name: 'Wireless charging',
      description: 'Power must arrive on a charging pad',
      passed: 'Power arrived from the pad',
      failedManually: 'No power arrived from the pad',
      timedOut: 'No power arrived from the pad',
      limitation: 'Charging speed was not tested.',
      affects: 'Charging on a pad. A thick case or a device placed off centre looks the same.',
    },
  },
  reasons: {
    wifi_not_joined: {
      summary: 'Not joined to a Wi-Fi network',
      advice: 'Switch on Wi-Fi and join any network. It doesn’t need internet access.',
    },
    sim_absent: {
      summary: 'No SIM',
      advice: 'Put in an active SIM, or skip this test.',
    },
    sim_locked: {
      summary: 'The SIM is locked',
      advice: 'Enter its PIN. If the device is locked to a carrier, use a SIM from that carrier.',
    },
    cellular_no_service: {
      summary: 'No mobile service',
      advice: 'Turn off airplane mode, and move to a place with signal.',
    },
    sim_or_service_missing: {
      summary: 'No SIM or no service',
      advice:
        'Without a SIM, skip this test. With one, turn off airplane mode and move to a place with signal.',
    },
    call_unavailable: {
      summary: 'No SIM or credit for a call',
      advice: 'Run this test again with a SIM that can make calls.',
    },
    bluetooth_off: {
      summary: 'Bluetooth is off',
      advice: 'Switch it on in Settings and come back.',
    },
    nfc_off: { summary: 'NFC is off', advice: 'Switch it on in Settings and come back.' },
    location_off: { summary: 'Location is off', advice: 'Switch it on in Settings and come back.' },
    location_approximate: {
      summary: 'Precise location is needed',
      advice:
        'An approximate position doesn’t use GPS. Allow precise location for Probewise in Settings.',
    },
    gps_no_fix: {
      summary: 'No satellite position here',
      advice:
        'Buildings block satellites, so try outdoors. Without internet, a first position can take several minutes.',
      skipLabel: 'I’m indoors',
    },
    gps_mocked: {
      summary: 'An app is faking the location',
      advice: 'Turn off the mock location app in Developer options, then try again.',
    },
    charger_missing: {
      summary: 'No charger at hand',
      advice: 'Run this test again when you have one.',
    },
    charging_coil_unknown: {
      summary: 'No power from the pad',
      advice:
        'Many models have no wireless charging. If this one does, take off the case and centre it on the pad.',
    },
    advertisement_heard: {
      summary: 'Heard a nearby device',
      advice: 'That shows that the antenna receives.',
    },
    bluetooth_not_started: {
      summary: 'Bluetooth never finished starting',
      advice: 'Switch it off and on again in Settings, and come back.',
    },
    pad_missing: {
      summary: 'No charging pad at hand',
      advice: 'Run this test again when you have one.',
    },
    cable_no_power: {
      summary: 'No power from this cable',
      advice: 'Try another cable and socket, and clear any lint from the port.',
    },
    pad_no_power: {
      summary: 'No power from this pad',
      advice:
        'Take off the case, centre the device, and check that the pad charges something else.',
    },
    power_status_unknown: {
      summary: 'The device doesn’t say whether it is charging',
      advice: 'Restart it and try again, or look for the charging symbol yourself.',
    },
    power_intermittent: {
      summary: 'The power kept cutting out',
      advice:
        'Clear any lint from the port, and try again with another cable. If it still cuts out, the port is loose.',
    },
    not_charging: {
      summary: 'Plugged in, but the battery is not charging',
      advice: 'Try again with another cable and charger, and let a hot device cool down first.',
    },
  },
  measurements: {
    isWifiJoined: { label: 'Joined to a network' },
    isCellularRegistered: { label: 'Registered on a network' },
    simState: { label: 'SIM', options: { ready: 'Ready', unknown: 'Not shown to apps' } },
    isRadioOn: { label: 'Switched on' },
    gpsAccuracyM: {
      label: 'Accuracy',
      value: '± {{value}} m',
      limit: `Within ${GPS_LIMITS.maxHorizontalErrorM} m`,
    },
    visibleSatelliteCount: { label: 'Satellites heard' },
    usedSatelliteCount: {
      label: 'Satellites used',
      limit: `At least ${GPS_LIMITS.minSatelliteCount}`,
    },
    isAdvertisementHeard: { label: 'Heard a nearby device' },
    powerDropCount: {
      label: 'Power cuts',
      limit: `Power holds for ${POWER_LIMITS.holdSec} seconds`,
    },
  },
} as const satisfies AreaTexts<typeof CONNECTIVITY_REASONS, ConnectivityMeasurements>;
