export const lists = {
  suggested: 'Suggested',
  all: 'All',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moved: 'Moved to position {{position}} of {{total}}',
  changeFailed: "That change wasn't saved. Try again.",
  limitReached: {
    items: 'Limit of {{limit}} items. Delete one to add more.',
    links: 'Limit of {{limit}} links. Delete one to add more.',
    pages: 'Limit of {{limit}} pages. Delete one to add more.',
  },
  deleteTitle: 'Delete “{{name}}”?',
  deleted: 'Deleted',
} as const;
