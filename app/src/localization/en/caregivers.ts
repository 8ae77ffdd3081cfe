export const caregivers = {
  title: 'Caregivers',
  active: 'Looking after {{name}}',
  ownName: '{{name}} (you)',
  owner: 'Owner',
  alertsOff: 'Alerts are off',
  hints: {
    alertsOff:
      'A caregiver whose alerts are off can miss an emergency. They need to open Nearwell and turn notifications on.',
    owner: 'Every caregiver sees the map, gets alerts and can edit zones and rules.',
    member: 'Only the owner can invite or remove caregivers.',
  },
  emptyTitle: 'Share the care',
  emptyMessage: 'Invite a relative or a neighbour, so that someone gets the alert when you cannot.',
  invitedCount_one: '{{count}} invited',
  invitedCount_other: '{{count}} invited',
  offline: 'Reconnect to continue',
  invite: {
    title: 'Invite a caregiver',
    intro:
      'We will email them a code. They enter it in Nearwell, signed in with this same address, within 7 days.',
    emailLabel: 'Their email',
    abilities: 'They will be able to',
    seePosition: 'See where {{name}} is and has been',
    getAlerts: 'Get and acknowledge every alert',
    editRules: 'Edit zones and rules',
    send: 'Send invite',
    sent: 'Invite sent',
  },
  pending: {
    title: 'Invited',
    expiry: 'Expires: {{time}}',
    sheetTitle: 'Not accepted yet',
    message: 'The invite went to {{email}}. Sending it again replaces its code.',
    resend: 'Send again',
    revoke: 'Withdraw invite',
    revoked: 'Invite withdrawn',
  },
  remove: {
    action: 'Remove caregiver',
    confirm: 'Remove',
    title: 'Remove {{name}}?',
    message:
      'They will stop getting alerts at once, and will no longer see where {{wearerName}} is.',
  },
  review: {
    title: 'Now check both number lists',
    message: '{{name}} was removed, but the device may still call or answer one of their numbers.',
    autoAnswer: 'Check auto-answer',
    sos: 'Check SOS numbers',
    done: 'Done',
  },
  transfer: {
    action: 'Transfer ownership',
    confirm: 'Make owner',
    title: 'Make {{name}} the owner?',
    message:
      'You will still get every alert. Only {{name}} will be able to change the settings, manage caregivers or undo this.',
    done: '{{name}} is now the owner',
  },
  leave: {
    action: 'Leave this device',
    title: 'Stop looking after {{name}}?',
    message:
      'You will no longer get alerts or see the map. To come back, you will need a new invite.',
    confirm: 'Leave',
    done: 'You no longer get alerts for {{name}}',
  },
} as const;
