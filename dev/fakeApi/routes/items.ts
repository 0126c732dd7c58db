import type * as Api from '@/api/generated';
import { limits, textRules } from '@/api/generated/constants.gen';
import { getUploadedImageUrl } from '../images';
import {
  createEntry,
  deleteEntry,
  getOwnedEntry,
  listEntries,
  reorderEntries,
} from '../profileLists';
import { createFieldProblem, defineFakeRoute, parseText } from '../route';

// A sample; the server lists every circulating currency of ISO 4217.
const currencies: Api.Currency[] = [
  { code: 'CHF', name: 'Swiss Franc', symbol: 'CHF', exponent: 2 },
  { code: 'EUR', name: 'Euro', symbol: '€', exponent: 2 },
  { code: 'GBP', name: 'British Pound', symbol: '£', exponent: 2 },
  { code: 'INR', name: 'Indian Rupee', symbol: '₹', exponent: 2 },
  { code: 'JPY', name: 'Japanese Yen', symbol: '¥', exponent: 0 },
  { code: 'KWD', name: 'Kuwaiti Dinar', symbol: 'KWD', exponent: 3 },
  { code: 'USD', name: 'US Dollar', symbol: '$', exponent: 2 },
];

const ITEM_DEFAULTS = { description: '', priceMinor: null, imageUrl: null, visible: true };

function isValidPrice(priceMinor: number): boolean {
  return Number.isInteger(priceMinor) && priceMinor >= 0 && priceMinor <= limits.priceMaxMinor;
}

function parseItem(item: Api.Item): Api.Item {
  const name = parseText('name', item.name, textRules.itemName);
  const description = parseText('description', item.description, textRules.itemDescription);
  if (item.priceMinor !== null && !isValidPrice(item.priceMinor))
    throw createFieldProblem('priceMinor', 'invalid');
  if (!currencies.some(({ code }) => code === item.currency))
    throw createFieldProblem('currency', 'invalid');
  return { ...item, name, description };
}

export const itemRoutes = [
  defineFakeRoute<Api.ListCurrenciesData, Api.ListCurrenciesResponses>(
    'get',
    '/currencies',
    200,
    () => currencies,
  ),
  defineFakeRoute<Api.ListItemsData, Api.ListItemsResponses>(
    'get',
    '/profiles/{id}/items',
    200,
    (request) => listEntries(request, request.state.items),
  ),
  defineFakeRoute<Api.CreateItemData, Api.CreateItemResponses>(
    'post',
    '/profiles/{id}/items',
    201,
    (request) =>
      createEntry(request, request.state.items, limits.itemsPerProfile, (base) =>
        parseItem({ ...ITEM_DEFAULTS, ...base, ...request.body }),
      ),
  ),
  defineFakeRoute<Api.ReorderItemsData, Api.ReorderItemsResponses>(
    'put',
    '/profiles/{id}/items/order',
    200,
    (request) => reorderEntries(request, request.state.items),
  ),
  defineFakeRoute<Api.UpdateItemData, Api.UpdateItemResponses>(
    'patch',
    '/items/{id}',
    200,
    (request) => {
      const item = getOwnedEntry(request, request.state.items);
      return Object.assign(item, parseItem({ ...item, ...request.body }));
    },
  ),
  defineFakeRoute<Api.DeleteItemData, Api.DeleteItemResponses>(
    'delete',
    '/items/{id}',
    204,
    (request) => deleteEntry(request, request.state.items),
  ),
  defineFakeRoute<Api.UploadItemImageData, Api.UploadItemImageResponses>(
    'post',
    '/items/{id}/image',
    200,
    (request) =>
      Object.assign(getOwnedEntry(request, request.state.items), {
        imageUrl: getUploadedImageUrl(request.body),
      }),
  ),
  defineFakeRoute<Api.DeleteItemImageData, Api.DeleteItemImageResponses>(
    'delete',
    '/items/{id}/image',
    200,
    (request) => Object.assign(getOwnedEntry(request, request.state.items), { imageUrl: null }),
  ),
];
