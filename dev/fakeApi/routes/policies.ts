import type * as Api from '@/api/generated';
import { defineFakeRoute } from '../route';

const titlesByPolicyId = {
  terms: 'Terms of Service',
  privacy: 'Privacy Policy',
  content: 'Content Policy',
};

export const policyRoutes = [
  defineFakeRoute<Api.ListPoliciesData, Api.ListPoliciesResponses>('get', '/policies', 200, () =>
    Object.entries(titlesByPolicyId).map(([id, title]) => {
      const body = `Sample text of the ${title}. The server holds the real document.`;
      const publishedAt = '2027-01-10T00:00:00.000Z';
      return { id, title, version: '1.0', body, bodyHtml: `<p>${body}</p>`, publishedAt };
    }),
  ),
];
