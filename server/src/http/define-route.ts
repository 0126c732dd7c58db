import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import type { Session } from '../modules/auth/sessions.ts';
import type { SignInLimiters } from '../modules/auth/sign-in-limiters.ts';
import type { DocumentCache } from '../modules/public-site/document-cache.ts';
import { parseInput, parsePathParams } from './parse-input.ts';
import type { ProblemCode } from './problem.ts';
import { readUploadedFile } from './upload.ts';

/**
 * - `public`: no token.
 * - `account`: a session whose account is not being deleted.
 * - `session`: any session, also while its account is being deleted.
 */
export type Access = 'public' | 'account' | 'session';

export interface RouteContext extends Dependencies {
  documentCache: DocumentCache;
  signInLimiters: SignInLimiters;
}

interface RouteDescription {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI syntax, relative to the API base: `/profiles/{id}`. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body. Its `.meta({ example })` must be valid: the authorization test sends it. */
  body?: z.ZodType;
  /** Takes a multipart body with one image in the field `file`, instead of a JSON body. */
  upload?: true;
  /** The handler returns a JSON body, or with `contentType` sends the response itself. */
  response:
    | { status: 200 | 201; schema: z.ZodType }
    | { status: 200; contentType: 'text/html'; schema: z.ZodString }
    | { status: 204 };
  /** Codes beyond those that `access`, `params`, `query`, `body` and `upload` imply. */
  problems?: ProblemCode[];
}

export interface Route extends RouteDescription {
  execute(
    context: RouteContext,
    exchange: { request: Request; response: Response; session: Session | undefined },
  ): Promise<unknown>;
}

type ParsedInput<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface HandlerInput<Description extends RouteDescription> {
  params: ParsedInput<Description['params']>;
  query: ParsedInput<Description['query']>;
  body: ParsedInput<Description['body']>;
  file: Description['upload'] extends true ? Buffer : undefined;
  session: Description['access'] extends 'public' ? undefined : Session;
  request: Request;
  response: Response;
}

type HandlerResult<Description extends RouteDescription> = Description['response'] extends {
  schema: infer Schema extends z.ZodType;
  contentType?: never;
}
  ? z.output<Schema>
  : unknown;

/** One definition yields the validation, the handler's types and the OpenAPI operation. */
export function defineRoute<const Description extends RouteDescription>(
  description: Description,
  handleRequest: (
    context: RouteContext,
    input: HandlerInput<Description>,
  ) => HandlerResult<Description> | Promise<HandlerResult<Description>>,
): Route {
  const { params, query, body, upload } = description;
  return {
    ...description,
    async execute(context, exchange) {
      const input = {
        ...exchange,
        params: params && parsePathParams(params, exchange.request.params),
        query: query && parseInput(query, exchange.request.query),
        body: body && parseInput(body, exchange.request.body),
        file: upload && (await readUploadedFile(exchange.request, exchange.response)),
      };
      return handleRequest(context, input as HandlerInput<Description>);
    },
  };
}
