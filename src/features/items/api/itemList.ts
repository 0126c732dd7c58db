import { createItem, deleteItem, listItemsOptions, reorderItems, updateItem } from '@/api';
import { createProfileList } from '@/components/profileList';

export const itemList = createProfileList({
  getQueryOptions: listItemsOptions,
  create: createItem<true>,
  update: updateItem<true>,
  reorder: reorderItems<true>,
  delete: deleteItem,
});
