export const autoRead = {
  cartridge: 'Cartridge',
  colorDrum: '{{color}} drum',
  noLevel: 'No level',
  percentFree: '{{value}}% free',
  openSettings: 'Open Settings',
  unreachable: "Couldn't reach printer – enter levels manually",
  error: {
    timeout: "It didn't answer. Check that it is awake and on the same Wi-Fi as this phone.",
    refused: 'It refused the connection. Check the address, and that AirPrint or SNMP is on.',
    malformed: "Its answer couldn't be understood.",
    oversized: 'Its answer was too large to read.',
    no_levels: "This printer doesn't report its levels over the network.",
    device_mismatch: 'A different printer answered at this address.',
  },
  shortError: {
    timeout: 'No answer',
    refused: 'Refused',
    malformed: 'Unreadable answer',
    oversized: 'Unreadable answer',
    no_levels: 'No levels',
    device_mismatch: 'Different printer',
  },
  blocker: {
    not_on_wifi: {
      title: "You're not on Wi-Fi",
      message:
        'Tonerly talks to printers over your office Wi-Fi. Join it and try again, or enter levels by hand.',
      toast: 'Join your office Wi-Fi to read levels from printers.',
    },
    access_denied: {
      title: 'Local network access is off',
      message:
        'Tonerly needs it to talk to printers. Turn on Local Network for Tonerly in Settings. You can still enter levels by hand.',
      toast: 'Allow Local Network access to read levels from printers.',
    },
  },
  card: {
    on: 'Auto-read is on',
    off: 'Auto-read is off',
    manual: 'You enter levels by hand',
    setUp: 'Set up',
    setUpLabel: 'Set up auto-read',
    readNow: 'Read now',
    reading: 'Reading the printer…',
    lastRead: 'Last read {{age}}',
    neverRead: 'Not read yet',
    levelsRead: 'Levels are up to date',
    findPrinter: 'Find my printer',
    changeAddress: 'Change address',
  },
  mismatch: {
    title: 'A different printer answered',
    message: 'No levels were saved from {{address}}. Did yours move, or did this one replace it?',
    namedMessage:
      '{{device}} is now at {{address}}, so no levels were saved. Did yours move, or did this one replace it?',
    accept: 'Use this printer',
    accepted: 'Reading the new printer. Check that the part numbers still fit.',
  },
  unmatched: {
    message_one:
      "Tonerly can't tell which of the printer's supplies is {{names}}, so its level stays as it is.",
    message_other:
      "Tonerly can't tell which of the printer's supplies are {{names}}, so their levels stay as they are.",
    action: 'Choose for {{name}}',
  },
  untracked: {
    message: 'This printer reports its cartridges, so there is no need to type them in.',
    action: 'Add reported cartridges',
  },
  refresh: {
    title: 'Reading printers',
    count: '{{done}} of {{total}}',
    waiting: 'Waiting for the first answer…',
    allRead_one: 'Levels read from 1 printer',
    allRead_other: 'Levels read from {{count}} printers',
    oneFailed: "Couldn't reach {{name}} – enter levels manually",
    oneMismatch: 'A different printer answered for {{name}}',
    manyFailed: "Couldn't reach {{count}} of {{total}} printers – enter levels manually",
    view: 'View',
  },
  marker: {
    label: 'Level comes from',
    automatic: 'Match automatically',
    automaticHint: 'By name, part number or colour',
    numbered: "Supply {{number}} in the printer's list",
    hint: 'A supply of another colour or type is never used for this cartridge.',
    sheetSubtitle: 'Supplies that {{name}} reports',
  },
} as const;
