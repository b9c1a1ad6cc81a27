import type { AreaTexts } from '../areaTexts';

export const connectivityTexts = {
  tests: {
    wifi: { name: 'Wi-Fi', description: '', passed: '' },
    cellular_network: { name: 'Mobile network', description: '', passed: '' },
    cellular_call: { name: 'Phone call', description: '', passed: '' },
    bluetooth: { name: 'Bluetooth', description: '', passed: '' },
    gps: { name: 'GPS', description: '', passed: '' },
    nfc: { name: 'NFC', description: '', passed: '' },
    charging_wired: { name: 'Cable charging', description: '', passed: '' },
    charging_wireless: { name: 'Wireless charging', description: '', passed: '' },
  },
  reasons: {},
  measurements: {},
} as const satisfies AreaTexts;
