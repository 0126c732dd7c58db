import { createLink, deleteLink, listLinksOptions, reorderLinks, updateLink } from '@/api';
import { createProfileList } from '@/components/profileList';

export const linkList = createProfileList({
  getQueryOptions: listLinksOptions,
  create: createLink<true>,
  update: updateLink<true>,
  reorder: reorderLinks<true>,
  delete: deleteLink,
  compareEntries: (first, second) =>
    Number(second.starred) - Number(first.starred) || first.position - second.position,
  // As on the server, a change of `starred` moves the link to the end of its new group.
  predictUpdate(link, update, links) {
    const updatedLink = { ...link, ...update };
    if (updatedLink.starred === link.starred) return updatedLink;
    return { ...updatedLink, position: Math.max(...links.map(({ position }) => position)) + 1 };
  },
});
