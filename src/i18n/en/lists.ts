export const lists = {
  suggested: 'Suggested',
  all: 'All',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moved: 'Moved to position {{position}} of {{total}}',
  changeFailed: "That change wasn't saved. {{reason}}",
  deleteTitle: 'Delete “{{name}}”?',
  deleted: 'Deleted',
} as const;
