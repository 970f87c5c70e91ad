export const auth = {
  email: 'Email',
  emailRequired: 'Enter your email address',
  password: 'Password',
  passwordRequired: 'Enter your password',
  signIn: 'Sign in',
  forgotPassword: 'Forgot your password?',
  haveInvitation: 'I have an invitation',
  providerNotice:
    'If you are worried about your health, contact your healthcare provider directly. In an emergency, call 999.',
  signOutReasons: {
    expired: 'You have been signed out. Please sign in again.',
    idle: 'You were signed out after 15 minutes without activity.',
  },
};
