export const account = {
  title: 'Account',
  profile: {
    edit: 'Edit profile',
    noPhone: 'No phone number yet',
    nameHint: 'The other caregivers see this name.',
    phoneChanged: 'The pendant keeps its own numbers',
    phoneChangedHint:
      'After saving, its owner should check the SOS and auto-answer numbers in Settings.',
    saved: 'Profile saved',
  },
  notifications: {
    title: 'Alerts on this phone',
    on: 'Emergency alerts are on',
    onHint: 'This phone allows them, even with Nearwell closed.',
    offHint: 'You could miss an SOS or a fall while Nearwell is closed.',
    unknown: 'Not checked yet',
    unknownHint: 'Nearwell checks as soon as it is online.',
  },
  doNotDisturb: {
    title: 'Do Not Disturb may silence an SOS',
    hint: 'Tap here, then turn on Override Do Not Disturb.',
  },
  test: {
    idle: { title: 'Send a test notification', hint: 'Check that alerts reach you.' },
    sent: { title: 'Test sent', hint: 'Keep this screen open until it arrives.' },
    received: { title: 'Test received', hint: 'Alerts reach this phone.' },
    notReceived: {
      title: 'The test has not arrived',
      hint: 'Check your connection and turn off battery saving, then tap to try again.',
    },
    failed: { title: 'The test was not sent' },
  },
  ringOnSilent: {
    title: 'Ring on silent',
    summary: 'Hear an SOS call at night too.',
    introTitle: 'Never miss an SOS call',
    introMessage:
      'After an SOS or a fall, the pendant phones its SOS numbers. Let that call through.',
    stepsTitle: 'On this phone',
    saveContact: 'Save the pendant’s number as a contact.',
    ios: {
      editContact: 'Open that contact, tap Edit, then Ringtone.',
      allowCalls: 'Turn on Emergency Bypass and tap Done.',
      note: 'Its calls then ring in Silent mode and in any Focus.',
    },
    android: {
      editContact: 'Open that contact and tap the star.',
      allowCalls: 'In Settings, open Do Not Disturb and allow calls from starred contacts.',
      note: 'At night, use Do Not Disturb and leave the ring volume up. A muted phone does not ring.',
    },
    numbersTitle_one: 'Number to save',
    numbersTitle_other: 'Numbers to save',
    share: 'Copy or share the number of {{name}}',
    noDevices: 'The number appears here once you add a device.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Alerts stop on this phone, even SOS and fall alerts, until you sign in again.',
    confirm: 'Sign out and stop alerts',
    cancel: 'Stay signed in',
    reconnect: 'Reconnect to sign out',
  },
  deletion: {
    action: 'Delete my account and data',
    screenTitle: 'Delete account',
    title: 'This cannot be undone',
    message: 'You are signed out on every phone, and your alerts stop at once.',
    profile: {
      title: 'Your details',
      detail: 'Your name, email and phone are erased within 30 days.',
    },
    ownDevices: {
      title: 'Devices you own',
      detail:
        'They are unpaired and stop calling for help. Their history, zones and alerts are erased.',
    },
    sharedDevices: {
      title: 'Devices shared with you',
      detail: 'You leave them. They keep working for the others.',
    },
    passwordHint: 'Enter your password to confirm.',
    reconnect: 'Reconnect to delete your account',
    done: 'Your account has been deleted',
    blocked: {
      title: 'Others rely on you',
      message_one:
        'You own a device that has other caregivers. Make one of them the owner, or unpair it, then come back.',
      message_other:
        'You own devices that have other caregivers. Choose a new owner for each, or unpair it, then come back.',
      transfer: 'Choose a new owner',
      unpair: 'Unpair device',
      caregivers: 'Shared with {{names}}',
    },
  },
} as const;
