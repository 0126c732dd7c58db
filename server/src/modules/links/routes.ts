import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { listOrderSchema } from '../profile-lists/schemas.ts';
import { linkCreationSchema, linkSchema, linkUpdateSchema } from './schemas.ts';
import { createLink, deleteLink, listLinks, reorderLinks, updateLink } from './service.ts';

export const linkRoutes = [
  defineRoute(
    {
      operationId: 'listLinks',
      summary: "List a profile's links in public order: starred first, then by position",
      method: 'get',
      path: '/profiles/{id}/links',
      access: 'account',
      params: idParamsSchema,
      response: { status: 200, schema: z.array(linkSchema) },
    },
    (context, { session, params }) =>
      listLinks(context, { accountId: session.accountId, profileId: params.id }),
  ),
  defineRoute(
    {
      operationId: 'createLink',
      summary: 'Append a link to a profile',
      method: 'post',
      path: '/profiles/{id}/links',
      access: 'account',
      params: idParamsSchema,
      body: linkCreationSchema,
      response: { status: 201, schema: linkSchema },
      problems: ['limit_reached'],
    },
    (context, { session, params, body }) =>
      createLink(context, { accountId: session.accountId, profileId: params.id }, body),
  ),
  defineRoute(
    {
      operationId: 'reorderLinks',
      summary: "Reorder all of a profile's links; starred links stay first",
      method: 'put',
      path: '/profiles/{id}/links/order',
      access: 'account',
      params: idParamsSchema,
      body: listOrderSchema,
      response: { status: 200, schema: z.array(linkSchema) },
      problems: ['order_stale'],
    },
    (context, { session, params, body }) =>
      reorderLinks(
        context,
        { accountId: session.accountId, profileId: params.id },
        body.orderedIds,
      ),
  ),
  defineRoute(
    {
      operationId: 'updateLink',
      summary: 'Change the given fields of a link',
      method: 'patch',
      path: '/links/{id}',
      access: 'account',
      params: idParamsSchema,
      body: linkUpdateSchema,
      response: { status: 200, schema: linkSchema },
    },
    (context, { session, params, body }) =>
      updateLink(context, { accountId: session.accountId, id: params.id }, body),
  ),
  defineRoute(
    {
      operationId: 'deleteLink',
      summary: 'Delete a link; analytics keeps its title',
      method: 'delete',
      path: '/links/{id}',
      access: 'account',
      params: idParamsSchema,
      response: { status: 204 },
    },
    (context, { session, params }) =>
      deleteLink(context, { accountId: session.accountId, id: params.id }),
  ),
];
