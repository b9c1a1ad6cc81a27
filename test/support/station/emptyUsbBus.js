// Preloaded into a station process, so that a test sends nothing to this computer's USB devices.
require('usb').usb.getDevices = () => Promise.resolve([]);
