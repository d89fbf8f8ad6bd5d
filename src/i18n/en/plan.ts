export const plan = {
  pro: 'Tonerly Pro',
  proBadge: 'Pro',
  restore: 'Restore purchases',
  settings: {
    label: 'Plan',
    free: 'Free plan',
    freeOwner: 'One printer. Get Pro for more.',
    freeMember: 'One printer. The owner can get Pro.',
  },
  status: {
    active: 'Active',
    activeUntil: 'Active until {{date}}',
    lapsed: 'Pro ended on {{date}}',
  },
  paywall: {
    subtitle: 'One plan for your whole team',
    // The no-break spaces keep a single word off the last line.
    headline: 'Know before any printer runs\u00A0out',
    printerLimitHeadline: 'Track all your printers in one\u00A0place',
    lapsed: 'Your printers and history are still here. Renew to get the rest back.',
    active: 'Your workspace has Pro',
    manage: 'A subscription is changed or cancelled in the store account that bought it.',
    askOwner: 'Ask the owner to get Pro',
    askOwnerMessage: 'Only {{email}} can buy it for this workspace. It then covers you too.',
    plans: 'Choose a plan',
    monthly: 'Monthly',
    yearly: 'Yearly',
    price: {monthly: '{{price}} a month', yearly: '{{price}} a year'},
    billedMonthly: 'Cancel any month',
    saving: 'Save {{percent}}%',
    subscribe: 'Subscribe for {{price}}',
    renewal:
      'Renews automatically at {{price}}, charged to your store account, unless you cancel there at least 24 hours before it renews.',
    plansFailed: "Couldn't load the plans",
    welcome: 'Welcome to Tonerly Pro',
  },
  benefits: {
    printers: {title: 'Unlimited printers', description: 'The free plan has one'},
    alerts: {title: 'Low-stock alerts', description: 'On your phone and by e-mail'},
    insights: {title: 'Spend and usage insights', description: 'By month, printer and location'},
  },
  result: {
    active: 'Tonerly Pro is active',
    pendingTitle: 'Your purchase is safe',
    pending:
      "Tonerly couldn't reach its server. Pro turns on as soon as it can, and you won't be charged again.",
    notFound: 'This store account has no Tonerly Pro subscription to restore.',
    expired: 'This subscription has ended.',
    offline: "Buying and restoring need a connection. Try again when you're online.",
  },
} as const;
