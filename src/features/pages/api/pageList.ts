import { createPage, deletePage, listPagesOptions, reorderPages, updatePage } from '@/api';
import { createProfileList } from '@/components/profileList';

export const pageList = createProfileList({
  getQueryOptions: listPagesOptions,
  create: createPage<true>,
  update: updatePage<true>,
  reorder: reorderPages<true>,
  delete: deletePage,
});
