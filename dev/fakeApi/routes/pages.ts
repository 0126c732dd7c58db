import type * as Api from '@/api/generated';
import { limits, patterns, textRules } from '@/api/generated/constants.gen';
import {
  createEntry,
  deleteEntry,
  getOwnedEntry,
  listEntries,
  reorderEntries,
} from '../profileLists';
import { createFieldProblem, defineFakeRoute, FakeProblem, parseText } from '../route';

function parsePage(page: Api.Page, storedPages: Api.Page[]): Api.Page {
  const title = parseText('title', page.title, textRules.pageTitle);
  const body = parseText('body', page.body, textRules.pageBody);
  const slug = page.slug.trim().toLowerCase();
  if (slug.length > limits.slugMaxLength) throw createFieldProblem('slug', 'too_long');
  if (!new RegExp(patterns.slug).test(slug)) throw createFieldProblem('slug', 'invalid');
  const isTaken = storedPages.some(
    (other) => other.profileId === page.profileId && other.id !== page.id && other.slug === slug,
  );
  if (isTaken) throw new FakeProblem(409, 'slug_taken');
  return { ...page, title, slug, body };
}

export const pageRoutes = [
  defineFakeRoute<Api.ListPagesData, Api.ListPagesResponses>(
    'get',
    '/profiles/{id}/pages',
    200,
    (request) => listEntries(request, request.state.pages),
  ),
  defineFakeRoute<Api.CreatePageData, Api.CreatePageResponses>(
    'post',
    '/profiles/{id}/pages',
    201,
    (request) =>
      createEntry(request, request.state.pages, limits.pagesPerProfile, (base) =>
        parsePage({ body: '', ...base, ...request.body }, request.state.pages),
      ),
  ),
  defineFakeRoute<Api.ReorderPagesData, Api.ReorderPagesResponses>(
    'put',
    '/profiles/{id}/pages/order',
    200,
    (request) => reorderEntries(request, request.state.pages),
  ),
  defineFakeRoute<Api.UpdatePageData, Api.UpdatePageResponses>(
    'patch',
    '/pages/{id}',
    200,
    (request) => {
      const page = getOwnedEntry(request, request.state.pages);
      return Object.assign(page, parsePage({ ...page, ...request.body }, request.state.pages));
    },
  ),
  defineFakeRoute<Api.DeletePageData, Api.DeletePageResponses>(
    'delete',
    '/pages/{id}',
    204,
    (request) => deleteEntry(request, request.state.pages),
  ),
];
