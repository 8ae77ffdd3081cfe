export const map = {
  unavailable: {
    title: 'The map is unavailable',
    message: 'Alerts, calls and the position in words still work.',
  },
} as const;
