export const team = {
  title: 'Team',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  invitedCount: '{{count}} invited',
  sections: {active: 'Members', invited: 'Invited'},
  roles: {owner: 'Owner', member: 'Member'},
  you: '{{role}} · You',
  awaitingSignIn: 'Has not joined yet',
  options: 'Options for {{email}}',
  memberHint: 'Only the owner can invite or remove people.',
  invite: {
    label: 'Invite by e-mail',
    placeholder: 'name@example.com',
    hint: 'They can update levels, log replacements and use the reorder list.',
    submit: 'Send invitation',
    sent: 'Invitation sent to {{email}}',
    offline: 'Inviting and removing people needs a connection.',
  },
  resend: 'Send invitation again',
  withdraw: 'Withdraw invitation',
  withdrawn: 'Invitation withdrawn',
  remove: {
    action: 'Remove from team',
    title: 'Remove {{email}}?',
    message:
      'They are signed out at once. What they logged stays in the history as "Former member".',
    confirm: 'Remove',
    done: '{{email}} was removed',
  },
  leave: {
    action: 'Leave this team',
    title: 'Leave this team?',
    message:
      'You are signed out and need a new invitation to come back. What you logged stays in the history as "Former member".',
    confirm: 'Leave',
  },
  invitations: {
    title: 'Invitations',
    banner_one: '{{email}} invited you to their team.',
    banner_other: 'You have {{count}} invitations to other teams.',
    open: 'See invitation',
    from: 'Invited you to their team',
    requirement: {
      none: 'You will share their printers and reorder list. Your own workspace is empty, so nothing is lost.',
      leave_workspace: 'You can be in one team at a time. To join, you leave your current team.',
      delete_workspace:
        'You can be in one team at a time. To join, your own workspace is deleted for everyone in it, with its printers and history. Export anything you want to keep first.',
    },
    confirmTitle: {
      leave_workspace: 'Leave your current team?',
      delete_workspace: 'Delete your workspace?',
    },
    confirmMessage: {
      leave_workspace: 'You need a new invitation to come back to it.',
      delete_workspace:
        "Its printers, history and team are deleted for good. A store subscription doesn't move with you and must be cancelled separately.",
    },
    accept: {
      none: 'Join team',
      leave_workspace: 'Leave and join',
      delete_workspace: 'Delete mine and join',
    },
    exportFirst: 'Export my data',
    decline: 'Decline',
    declined: 'Invitation declined',
    emptyTitle: 'No invitations',
    emptyMessage: 'When someone invites you to their team, it shows up here.',
  },
} as const;
