export const auth = {
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  signOut: 'Sign out',
  sessionExpired: 'Please sign in again. Changes that were not sent are still on this phone.',
  signin: {
    title: 'Welcome back',
    subtitle: 'Your fields, loads and accounts, with or without signal.',
    submit: 'Sign in',
    footer: 'New here? Create an account',
  },
  signup: {
    title: 'Create your account',
    subtitle: 'Then start your own work group or join your crew.',
    submit: 'Create account',
    footer: 'Have an account? Sign in',
  },
  reset: {
    link: 'Forgot your password?',
    title: 'Reset your password',
    subtitle: 'We will e-mail you a code to set a new one.',
    sendCode: 'Send code',
    unavailable:
      'Password reset is unavailable, because this server cannot send e-mail. Ask whoever runs it.',
    footer: 'Back to sign in',
    codeTitle: 'Check your e-mail',
    codeSubtitle:
      'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes.',
    code: 'Code from the e-mail',
    submit: 'Set new password',
    resendCode: 'Send a new code',
    codeResent: 'A new code is on its way',
    done: 'Password changed. Sign in with the new one.',
  },
  group: {
    title: 'Your work group',
    subtitle: 'Start one for your business, or join your crew with its invite code.',
    tabs: {
      create: 'Start a group',
      join: 'Join with a code',
    },
    name: 'Business name',
    currencyHint:
      'Three letters, such as TRY or EUR. It is fixed after your first charge or payment.',
    create: 'Create group',
    inviteCode: 'Invite code',
    inviteCodeHint: '6 letters and digits. The owner finds it under Staff.',
    join: 'Join group',
  },
  signOutWarning: {
    unsentTitle_one: '{{count}} change is only on this phone',
    unsentTitle_other: '{{count}} changes are only on this phone',
    unsent: 'Your crew will not see this work until you sign in on this phone again.',
    offlineTitle: 'Sign out with no connection?',
    offline:
      'You cannot sign in again until you have signal. Until then you cannot log work or use SOS.',
    confirm: 'Sign out anyway',
  },
  storageUnavailable: {
    title: 'Windrow cannot open its data',
    message: 'Nothing was deleted. Unlock the phone, check that it has free space and try again.',
  },
};
