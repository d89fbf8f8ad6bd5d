export const signIn = {
  tagline: 'The right toner, before it runs out.',
  email: {
    title: 'Sign in',
    explanation: "We'll e-mail you a six-digit code.",
    label: 'E-mail',
    placeholder: 'name@example.com',
    submit: 'Send code',
  },
  code: {
    title: 'Check your e-mail',
    explanation: 'Within 10 minutes, enter the code sent to\n{{email}}',
    label: 'Six-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'We sent a new code. Not there? Look in your spam folder.',
    changeEmail: 'Change e-mail',
  },
  newUser: 'New here? Signing in creates your workspace.',
  signOutReason: {
    session_expired:
      'Your session has ended. Sign in again, and any unsynced changes will be sent.',
    workspace_deleted: 'The workspace and all its data were deleted.',
    membership_ended: "You're no longer a member of that workspace, so you were signed out.",
    account_deleted: 'Your account was deleted.',
    left_workspace: 'You left the workspace. Sign in to start your own.',
  },
} as const;
