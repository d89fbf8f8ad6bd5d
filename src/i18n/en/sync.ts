export const sync = {
  age: {
    justNow: 'just now',
    minutes: '{{count}} min ago',
    hours: '{{count}} h ago',
    yesterday: 'yesterday',
    days: '{{count}} days ago',
  },
  you: 'You',
  formerMember: 'Former member',
  offline: 'Offline – changes will sync',
  rejected_one: 'A change was not saved. {{message}}',
  rejected_other: '{{count}} changes were not saved. {{message}}',
  writeFailed: "Tonerly can't write to this phone's storage. Free up some space.",
  errors: {
    connection:
      "This needs a connection, and Tonerly can't reach its server. Try again when you're online.",
    storage:
      "Not saved: Tonerly can't write to this phone's storage. Free up some space and try again.",
    unexpected: 'Something went wrong. Please try again.',
  },
  loading: 'Opening Tonerly',
  readFailure: {
    title: "Couldn't open your saved data",
    message: 'Nothing has been erased. Unlock your phone, then try again.',
    retry: 'Try again',
    discard: 'Download a fresh copy',
    confirmTitle: 'Download a fresh copy?',
    confirmMessage:
      "Tonerly discards what it can't read on this phone and downloads your printers again. Unsynced changes that can't be read are lost.",
    confirm: 'Discard and download',
  },
} as const;
