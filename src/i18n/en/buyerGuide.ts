export const buyerGuide = {
  title: 'Before you pay',
  hint: 'Battery health, locks and parts history',
  location: 'Where to look',
  badAnswer: 'A bad answer',
  ios: {
    introduction:
      'No app can check these, and the grade leaves them out. Look them up while the seller is with you.',
    battery: {
      title: 'Battery health',
      location: 'Settings › Battery › Battery Health. Older iPads don’t show it.',
      badAnswer: 'Maximum Capacity under 80%, or “Service”. It needs a new battery.',
    },
    accountLock: {
      title: 'Activation Lock',
      location:
        'The top of Settings. Have the seller sign out and erase the device, then start setting it up.',
      badAnswer:
        'Someone’s name is still there, or setup says “Locked to Owner”. Don’t pay: you couldn’t use it.',
    },
    management: {
      title: 'Device management',
      location: 'Settings › General › VPN & Device Management.',
      badAnswer:
        'A management profile, “supervised” at the top of Settings, or “Remote Management” during setup. A company or school can lock it.',
    },
    carrierLock: {
      title: 'Carrier lock',
      location: 'Settings › General › About › Carrier Lock or Network Provider Lock.',
      badAnswer: 'Anything but “No SIM restrictions”. It works with one carrier only.',
    },
    parts: {
      title: 'Parts history',
      location:
        'Settings › General › About › Parts and Service History. It appears only after a repair.',
      badAnswer:
        '“Unknown Part” or “Finish Repair”. The part may not be genuine, or may not work fully.',
    },
  },
  android: {
    introduction:
      'The grade leaves these out. Look them up while the seller is with you. Menus differ by maker, so use the search in Settings.',
    battery: {
      title: 'Battery health',
      location:
        'Settings › Battery › Battery health, or About phone › Battery information. On a Samsung, the diagnostics in Samsung Members.',
      badAnswer: 'Capacity under 80%, “Reduced” or “Weak”. It needs a new battery.',
    },
    accountLock: {
      title: 'Account lock',
      location:
        'Settings › Passwords & accounts. Have the seller remove every Google and maker’s account and the screen lock, then reset the device.',
      badAnswer:
        'An account is still listed, or setup asks for the previous owner’s. Don’t pay: you couldn’t use it.',
    },
    management: {
      title: 'Device management',
      location: 'The lock screen, and “Device admin apps” in Settings.',
      badAnswer:
        '“This device belongs to your organisation”, or an admin app that can’t be switched off. A company or lender can lock it.',
    },
    carrierLock: {
      title: 'Carrier lock',
      location: 'Put in a SIM from a different carrier and make a call.',
      badAnswer:
        'It asks for a network unlock code, or refuses the SIM. It works with one carrier only.',
    },
    parts: {
      title: 'Parts history',
      location:
        'Most Android devices keep no list. Ask for repair receipts, and look along the edges of the screen and back.',
      badAnswer:
        'Glue, gaps or a raised screen that the seller can’t explain. It may no longer keep water out.',
    },
  },
} as const;
