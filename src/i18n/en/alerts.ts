export const alerts = {
  notification: {
    title: {low: '{{printer}}: {{name}} is low', out: '{{printer}}: {{name}} is out'},
    body: {low: '{{level}}% left. Order {{partNumber}}.', out: 'Order {{partNumber}}.'},
    printerTitle: '{{printer}}: {{count}} cartridges to reorder',
    fleetTitle: '{{count}} cartridges to reorder',
    line: '{{name}} {{level}}% · {{partNumber}}',
    more: 'and {{count}} more',
  },
  settings: {
    label: 'Alerts',
    phone: 'Low-stock alerts',
    phoneDescription: 'On this phone',
    email: 'E-mail alerts',
    emailDescription: 'A summary with part numbers',
    locked: 'On your phone and by e-mail',
    lockedLabel: 'Low-stock alerts, needs Tonerly Pro',
    footer:
      'On Wi-Fi this phone also checks auto-read printers in the background. The phone decides when, so hours can pass between checks.',
  },
  permission: {
    denied: {
      title: 'Notifications are off for Tonerly',
      message: "To get alerts here, allow notifications in this phone's settings.",
      action: 'Open Settings',
    },
    undetermined: {
      title: 'One more step',
      message: 'This phone needs your permission to show alerts.',
      action: 'Allow notifications',
    },
  },
} as const;
