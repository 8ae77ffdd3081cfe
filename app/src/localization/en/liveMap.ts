export const liveMap = {
  mapLabel: 'Map of where {{name}} is',
  showSatellite: 'Show satellite view',
  showStreets: 'Show street map',
  recenter: 'Centre the map on {{name}}',
  expandSheet: 'Show today’s alerts',
  collapseSheet: 'Show the map',
  is: '{{name}} is {{position}}',
  was: '{{name}} was {{position}}',
  lastKnownPosition: 'Last known position',
  since: 'Since {{time}}',
  noOpenAlerts: 'No open alerts',
  positionAge: 'Position: {{age}}',
  approximate: 'Approximate, within {{distance}}',
  explanations: {
    neverConnected: 'Charge the device and turn it on. Alerts start as soon as it connects.',
    noFix:
      'The device is on and alerts are working. Take it outdoors for a few minutes so that it finds its position.',
    staleFix: 'The device is on, but it has not found its position lately. This is common indoors.',
    offline:
      'SOS and fall alerts cannot reach you until the device reconnects. It may be off or out of coverage.',
    offlineLowBattery:
      'SOS and fall alerts cannot reach you until the device is back on. Its battery may have run out.',
  },
  addHome: 'Add Home',
  homeZoneName: 'Home',
  todaysAlerts: 'Today’s alerts',
  checkingAlerts: 'Checking for alerts…',
  noAlertsToday: 'No alerts today.',
} as const;
