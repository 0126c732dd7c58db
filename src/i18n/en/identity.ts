export const identity = {
  title: 'Identity',
  rowSubtitle: 'Logo, name and tagline',
  rowMissingName: 'Add your display name',
  logo: 'Logo',
  logoHint: 'Shown at the top of your page',
  displayName: 'Display name',
  displayNamePlaceholder: 'The name your customers know',
  displayNameRequired: 'A published page needs a display name',
  tagline: 'Tagline',
  taglinePlaceholder: 'What you do, in a few words',
  publishNotice: 'Add a display name, and your page is ready to publish.',
  saveAndPublish: 'Publish',
} as const;
