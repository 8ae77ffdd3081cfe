export const call = {
  callDevice: 'Call device',
  callAnyway: 'Call anyway',
  notAllowed: 'Your number is not on the auto-answer list.',
  mustAnswer: 'The device will ring, and {{name}} will have to answer it.',
  noPhone: 'Your profile has no phone number yet.',
  askOwner: 'The owner can allow your number in Settings.',
  addPhone: 'Add my phone number',
  allowPhone: 'Allow my number',
  dialFailed: 'The call could not be started',
  dialElsewhere: 'Call {{phone}} from a phone.',
} as const;
