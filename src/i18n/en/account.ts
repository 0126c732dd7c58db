export const account = {
  title: 'Account',
  signedInAs: 'Signed in as',
  logOut: 'Log out',
  draftWarningTitle: 'Log out and lose your draft?',
  draftWarningMessage:
    'The unsaved bio of {{names}} is only on this phone, and logging out deletes it.',
} as const;
