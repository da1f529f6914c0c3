export const auth = {
  tagline: 'Arrive ready on race day.',
  intro: 'Find your race, train for its course, and plan every split and every gel.',
  signIn: 'Sign in',
  newAccountHint: 'New here? Signing in creates your account.',
  failures: {
    offline: 'We can’t reach Taperline. Check your connection and try again.',
    failed: 'We couldn’t sign you in. Please try again.',
  },
  sessionEnded: {
    expired: 'Please sign in again. Everything you saved is still here.',
    deleted: 'Your account has been deleted.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message_zero: 'Your training is safe in your account, and will be removed from this phone.',
    message_one:
      '1 change hasn’t reached your account. It stays on this phone, and is sent only when you sign in here again.',
    message_other:
      '{{count}} changes haven’t reached your account. They stay on this phone, and are sent only when you sign in here again.',
    confirm: 'Yes, sign out',
    confirmUnsent: 'Sign out anyway',
  },
};
