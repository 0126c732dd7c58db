import document from '../../openapi.json' with { type: 'json' };

interface OperationObject {
  operationId: string;
  security: object[];
  parameters?: { name: string; in: string; example?: unknown; schema: { example?: unknown } }[];
  requestBody?: { content: Record<string, { schema: { $ref?: string } }> };
}

interface BodySchema {
  example?: object;
  properties?: object;
}

const paths: Record<string, Record<string, unknown>> = document.paths;
const schemas: Record<string, object> = document.components.schemas;

function findBodySchema({ requestBody }: OperationObject): BodySchema | undefined {
  const schemaName = requestBody?.content['application/json']?.schema.$ref?.split('/').at(-1);
  return schemaName === undefined ? undefined : schemas[schemaName];
}

function buildQueryExample({ parameters = [] }: OperationObject) {
  const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
  return Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema.example]));
}

/** Every operation of openapi.json, with a valid request built from its examples. */
export const operations = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem as Record<string, OperationObject>).map(([method, operation]) => ({
    path,
    method: method as 'get' | 'post' | 'put' | 'patch' | 'delete',
    operationId: operation.operationId,
    requiresToken: operation.security.length > 0,
    isMultipart: operation.requestBody?.content['multipart/form-data'] !== undefined,
    bodyExample: findBodySchema(operation)?.example,
    bodyFieldNames: Object.keys(findBodySchema(operation)?.properties ?? {}),
    queryExample: buildQueryExample(operation),
  })),
);

export type Operation = (typeof operations)[number];
