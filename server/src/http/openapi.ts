import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import * as constants from '../limits.ts';
import { API_BASE_PATH } from './api-router.ts';
import type { Route } from './define-route.ts';
import { problemSchema, problemStatuses, type ProblemCode } from './problem.ts';

const uploadSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

function listProblemCodes(route: Route): ProblemCode[] {
  const codes = new Set(route.problems);
  if (route.body ?? route.query) codes.add('validation_failed');
  if (route.body) codes.add('request_malformed').add('payload_too_large');
  if (route.upload) codes.add('validation_failed').add('request_malformed');
  if (route.upload) codes.add('image_too_large').add('image_unsupported');
  if (route.params) codes.add('not_found');
  if (route.access !== 'public') codes.add('unauthenticated').add('rate_limited');
  if (route.access === 'account') codes.add('account_deletion_pending');
  return [...codes.add('service_unavailable')];
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const { response } = route;
  const contentType = 'contentType' in response ? response.contentType : 'application/json';
  const responses: RouteConfig['responses'] = {
    [response.status]: {
      description: STATUS_CODES[response.status] ?? '',
      ...('schema' in response && { content: { [contentType]: { schema: response.schema } } }),
    },
  };
  const codesByStatus = Map.groupBy(listProblemCodes(route), (code) => problemStatuses[code]);
  for (const [status, codes] of codesByStatus) {
    responses[status] = {
      description: codes.join(', '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

function describeRequestBody({ body, upload }: Route): ZodRequestBody | undefined {
  if (upload)
    return { required: true, content: { 'multipart/form-data': { schema: uploadSchema } } };
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeOperation(route: Route): RouteConfig {
  const { operationId, summary, method, path, params, query } = route;
  return {
    operationId,
    summary,
    method,
    path,
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    request: {
      params,
      query,
      body: describeRequestBody(route),
    },
    responses: describeResponses(route),
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'sessionToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeOperation(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Awning API', version: '1.0.0' },
    servers: [{ url: API_BASE_PATH }],
    'x-constants': { ...constants },
  });
}
