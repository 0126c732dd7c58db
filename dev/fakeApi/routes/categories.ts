import type * as Api from '@/api/generated';
import { defineFakeRoute } from '../route';

// A sample; the full list is in the server's migrations.
const categories: Api.Category[] = [
  { id: 'art-craft', name: 'Art & craft', parentId: null },
  { id: 'bakery', name: 'Bakery', parentId: 'food-drink' },
  { id: 'cafe', name: 'Café', parentId: 'food-drink' },
  { id: 'ceramics-pottery', name: 'Ceramics & pottery', parentId: 'art-craft' },
  { id: 'design-technology', name: 'Design & technology', parentId: null },
  { id: 'food-drink', name: 'Food & drink', parentId: null },
  { id: 'photography', name: 'Photography', parentId: 'design-technology' },
];

export const categoryRoutes = [
  defineFakeRoute<Api.ListCategoriesData, Api.ListCategoriesResponses>(
    'get',
    '/categories',
    200,
    () => categories,
  ),
];
