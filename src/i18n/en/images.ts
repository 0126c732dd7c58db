export const images = {
  choose: 'Choose image',
  change: 'Change',
  remove: 'Remove',
  pendingUpload: 'Uploads when you save',
  pendingRemoval: 'Removed when you save',
  uploading: 'Uploading',
  uploadProgress: 'Uploading {{percent}}%',
  uploadFailed: 'Not uploaded',
  unreadable: "That image can't be opened. Choose another.",
} as const;
