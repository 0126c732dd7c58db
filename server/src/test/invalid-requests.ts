import * as fc from 'fast-check';
import { limits } from '../limits.ts';
import type { Operation } from './openapi-operations.ts';
import { examplePng } from './owned-resources.ts';

export interface RequestInput {
  /** Replaces the path parameter. Already percent-encoded, possibly wrongly. */
  pathSegment?: string;
  queryString?: string;
  contentType?: string;
  body?: string | Buffer;
  file?: { fieldName: string; content: Buffer };
}

const EDGE_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\uffff', '%', "'", '\\', '__proto__'],
  ...['a'.repeat(100_000), `e${'\u0301'.repeat(20_000)}`, '9'.repeat(400)],
  ...['https://bakery.example/\0', 'https://bakery.example/\ud800', 'owner\0@bakery.example'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'],
];
const EDGE_NUMBERS = ['-0', '-1', '0.5', '2147483648', '9007199254740991', '9223372036854775808'];
const EDGE_FLOATS = ['5e-324', '1e308', '1e999', '-1e999'];
const WRONG_TYPES = ['null', 'true', '[]', '{}', '[null]', '["\\u0000"]', '{"length":1e9}'];

/** JSON texts, since `JSON.stringify` cannot produce a number such as 1e999. */
const EDGE_VALUES = [
  ...EDGE_STRINGS.map((text) => JSON.stringify(text)),
  ...EDGE_NUMBERS,
  ...EDGE_FLOATS,
  ...WRONG_TYPES,
  '['.repeat(50_000) + ']'.repeat(50_000),
];
const EDGE_URL_COMPONENTS = ['%00', 'a%00b', '%', '%ff', '%ed%a0%80', '1e999', 'a'.repeat(5000)];
const OVERSIZED_BODY = JSON.stringify({ text: 'a'.repeat(limits.jsonBodyMaxBytes) });

const createJsonInput = (body: string | Buffer) => ({ contentType: 'application/json', body });

/** The operation's valid example, with the JSON text `value` in the field `fieldName`. */
function replaceField({ bodyExample }: Operation, fieldName: string, value: string) {
  const template = JSON.stringify({ ...bodyExample, [fieldName]: 'PLACEHOLDER' });
  return createJsonInput(template.replace('"PLACEHOLDER"', () => value));
}

/** Every edge case in every field, parameter and body of `operation`. */
export function listEdgeInputs(operation: Operation): RequestInput[] {
  const validJson = JSON.stringify(operation.bodyExample ?? {});
  const malformedBodies = ['', '{', 'null', '[]', '"\0"', '{"__proto__":{"a":1}}', OVERSIZED_BODY];
  const invalidFiles = [
    { fieldName: 'file', content: Buffer.alloc(limits.imageMaxBytes + 1) },
    { fieldName: 'file', content: Buffer.alloc(0) },
    { fieldName: 'other', content: examplePng },
  ];
  return [
    ...operation.bodyFieldNames.flatMap((name) =>
      EDGE_VALUES.map((value) => replaceField(operation, name, value)),
    ),
    ...Object.keys(operation.queryExample).flatMap((name) =>
      [...EDGE_URL_COMPONENTS, `a&${name}=b`].map((value) => ({ queryString: `${name}=${value}` })),
    ),
    ...(operation.path.includes('{') ? EDGE_URL_COMPONENTS : []).map((pathSegment) => ({
      ...createJsonInput(validJson),
      pathSegment,
    })),
    ...malformedBodies.map(createJsonInput),
    ...['text/plain', 'application/json; charset=latin9', 'multipart/form-data; boundary=a'].map(
      (contentType) => ({ contentType, body: validJson }),
    ),
    ...(operation.isMultipart ? invalidFiles : []).map((file) => ({ file })),
  ];
}

/** Random bodies, and random damage to the operation's valid input. */
export function createInputArbitrary(operation: Operation): fc.Arbitrary<RequestInput> {
  const validJson = JSON.stringify(operation.bodyExample ?? {});
  const codeUnit = fc.nat(0xffff).map((charCode) => String.fromCharCode(charCode));
  const value = fc.oneof(fc.string({ unit: codeUnit }), fc.double(), fc.jsonValue());
  const arbitraries: fc.Arbitrary<RequestInput>[] = [
    fc.uint8Array().map((bytes) => createJsonInput(Buffer.from(bytes))),
    fc.nat(validJson.length).map((length) => createJsonInput(validJson.slice(0, length))),
    ...operation.bodyFieldNames.map((name) =>
      value.map((fieldValue) => replaceField(operation, name, JSON.stringify(fieldValue))),
    ),
  ];
  if (operation.isMultipart) {
    const content = fc.nat(examplePng.length).map((length) => examplePng.subarray(0, length));
    arbitraries.push(fc.record({ file: fc.record({ fieldName: fc.constant('file'), content }) }));
  }
  return fc.oneof(...arbitraries);
}
