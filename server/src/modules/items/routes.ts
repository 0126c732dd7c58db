import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { listOrderSchema } from '../profile-lists/schemas.ts';
import { itemCreationSchema, itemSchema, itemUpdateSchema } from './schemas.ts';
import {
  createItem,
  deleteItem,
  listItems,
  reorderItems,
  replaceItemImage,
  updateItem,
} from './service.ts';

export const itemRoutes = [
  defineRoute(
    {
      operationId: 'listItems',
      summary: "List a profile's items by position, hidden ones included",
      method: 'get',
      path: '/profiles/{id}/items',
      access: 'account',
      params: idParamsSchema,
      response: { status: 200, schema: z.array(itemSchema) },
    },
    (context, { session, params }) =>
      listItems(context, { accountId: session.accountId, profileId: params.id }),
  ),
  defineRoute(
    {
      operationId: 'createItem',
      summary: 'Append an item to a profile',
      method: 'post',
      path: '/profiles/{id}/items',
      access: 'account',
      params: idParamsSchema,
      body: itemCreationSchema,
      response: { status: 201, schema: itemSchema },
      problems: ['limit_reached'],
    },
    (context, { session, params, body }) =>
      createItem(context, { accountId: session.accountId, profileId: params.id }, body),
  ),
  defineRoute(
    {
      operationId: 'reorderItems',
      summary: "Reorder all of a profile's items",
      method: 'put',
      path: '/profiles/{id}/items/order',
      access: 'account',
      params: idParamsSchema,
      body: listOrderSchema,
      response: { status: 200, schema: z.array(itemSchema) },
      problems: ['order_stale'],
    },
    (context, { session, params, body }) =>
      reorderItems(
        context,
        { accountId: session.accountId, profileId: params.id },
        body.orderedIds,
      ),
  ),
  defineRoute(
    {
      operationId: 'updateItem',
      summary: 'Change the given fields of an item',
      method: 'patch',
      path: '/items/{id}',
      access: 'account',
      params: idParamsSchema,
      body: itemUpdateSchema,
      response: { status: 200, schema: itemSchema },
    },
    (context, { session, params, body }) =>
      updateItem(context, { accountId: session.accountId, id: params.id }, body),
  ),
  defineRoute(
    {
      operationId: 'deleteItem',
      summary: 'Delete an item and its image',
      method: 'delete',
      path: '/items/{id}',
      access: 'account',
      params: idParamsSchema,
      response: { status: 204 },
    },
    (context, { session, params }) =>
      deleteItem(context, { accountId: session.accountId, id: params.id }),
  ),
  defineRoute(
    {
      operationId: 'uploadItemImage',
      summary: "Replace an item's image with a JPEG, PNG or WebP",
      method: 'post',
      path: '/items/{id}/image',
      access: 'account',
      params: idParamsSchema,
      upload: true,
      response: { status: 200, schema: itemSchema },
    },
    (context, { session, params, file }) =>
      replaceItemImage(context, { accountId: session.accountId, id: params.id }, file),
  ),
  defineRoute(
    {
      operationId: 'deleteItemImage',
      summary: "Remove an item's image",
      method: 'delete',
      path: '/items/{id}/image',
      access: 'account',
      params: idParamsSchema,
      response: { status: 200, schema: itemSchema },
    },
    (context, { session, params }) =>
      replaceItemImage(context, { accountId: session.accountId, id: params.id }, null),
  ),
];
