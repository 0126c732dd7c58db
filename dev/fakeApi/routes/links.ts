import type * as Api from '@/api/generated';
import { limits, textRules } from '@/api/generated/constants.gen';
import { isScheduleValid } from '@/features/links/status';
import { findLinkUrlViolation } from '@/features/links/url';
import {
  createEntry,
  deleteEntry,
  getNextPosition,
  getOwnedEntry,
  listEntries,
  reorderEntries,
} from '../profileLists';
import { createFieldProblem, defineFakeRoute, parseText } from '../route';

const normalizeInstant = (instant: string | null) => instant && new Date(instant).toISOString();

function parseLink(link: Api.Link): Api.Link {
  const title = parseText('title', link.title, textRules.linkTitle);
  const urlViolation = findLinkUrlViolation(link.url.trim());
  if (urlViolation) throw createFieldProblem('url', urlViolation);
  if (!isScheduleValid(link)) throw createFieldProblem('endsAt', 'ends_before_start');
  return {
    ...link,
    title,
    url: new URL(link.url.trim()).href,
    startsAt: normalizeInstant(link.startsAt),
    endsAt: normalizeInstant(link.endsAt),
  };
}

function sortStarredFirst(links: Api.Link[]): Api.Link[] {
  return links.sort((first, second) => Number(second.starred) - Number(first.starred));
}

export const linkRoutes = [
  defineFakeRoute<Api.ListLinksData, Api.ListLinksResponses>(
    'get',
    '/profiles/{id}/links',
    200,
    (request) => sortStarredFirst(listEntries(request, request.state.links)),
  ),
  defineFakeRoute<Api.CreateLinkData, Api.CreateLinkResponses>(
    'post',
    '/profiles/{id}/links',
    201,
    (request) =>
      createEntry(request, request.state.links, limits.linksPerProfile, (base) =>
        parseLink({ starred: false, startsAt: null, endsAt: null, ...base, ...request.body }),
      ),
  ),
  defineFakeRoute<Api.ReorderLinksData, Api.ReorderLinksResponses>(
    'put',
    '/profiles/{id}/links/order',
    200,
    (request) => sortStarredFirst(reorderEntries(request, request.state.links)),
  ),
  defineFakeRoute<Api.UpdateLinkData, Api.UpdateLinkResponses>(
    'patch',
    '/links/{id}',
    200,
    (request) => {
      const { links } = request.state;
      const link = getOwnedEntry(request, links);
      const updatedLink = parseLink({ ...link, ...request.body });
      if (updatedLink.starred !== link.starred) {
        updatedLink.position = getNextPosition(links, link.profileId);
      }
      return Object.assign(link, updatedLink);
    },
  ),
  defineFakeRoute<Api.DeleteLinkData, Api.DeleteLinkResponses>(
    'delete',
    '/links/{id}',
    204,
    (request) => deleteEntry(request, request.state.links),
  ),
];
