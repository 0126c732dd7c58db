import type * as Api from '@/api/generated';
import { textRules } from '@/api/generated/constants.gen';
import { defineFakeRoute, parseText } from '../route';
import { generateId } from '../state';

export const featureRequestRoutes = [
  defineFakeRoute<Api.CreateFeatureRequestData, Api.CreateFeatureRequestResponses>(
    'post',
    '/feature-requests',
    201,
    ({ state, body, requireSession }) => {
      const featureRequest = {
        id: body.id ?? generateId(),
        accountId: requireSession().accountId,
        title: parseText('title', body.title, textRules.featureRequestTitle),
        details: parseText('details', body.details ?? '', textRules.featureRequestDetails),
        category: body.category ?? 'other',
        createdAt: new Date().toISOString(),
      };
      const otherRequests = state.featureRequests.filter(({ id }) => id !== featureRequest.id);
      state.featureRequests = [...otherRequests, featureRequest];
      return featureRequest;
    },
  ),
];
