import type { FieldError, Problem, ProblemCode, Profile } from '@/api/generated';
import { measureText, type TextRule } from '@/lib/text';
import type { FakeSession, FakeState, FakeSwitches } from './state';

export interface FakeContext {
  state: FakeState;
  switches: FakeSwitches;
  onCodeSent: (email: string, code: string) => void;
}

interface OperationData {
  url: string;
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

export type FakeRequest<Data extends OperationData = OperationData> = FakeContext &
  Required<Pick<Data, 'path' | 'query' | 'body'>> & {
    /** Throws 401 without a valid token. */
    requireSession(options?: { isDeletionPendingAllowed: boolean }): FakeSession;
  };

export interface FakeRoute {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  url: string;
  status: number;
  handleRequest(request: FakeRequest): unknown;
}

/** `Data` and `Responses` are the generated types of one operation. */
export function defineFakeRoute<Data extends OperationData, Responses>(
  method: FakeRoute['method'],
  url: Data['url'],
  status: keyof Responses & number,
  handleRequest: (request: FakeRequest<Data>) => Responses[keyof Responses],
): FakeRoute {
  return { method, url, status, handleRequest };
}

export class FakeProblem extends Error {
  readonly problem: Problem;

  constructor(status: number, code: ProblemCode, extensions: Partial<Problem> = {}) {
    super(`Fake API problem: code=${code}`);
    this.problem = { title: code, detail: code, status, code, ...extensions };
  }
}

export function createFieldProblem(field: string, code: FieldError['code']): FakeProblem {
  return new FakeProblem(400, 'validation_failed', { errors: [{ field, code }] });
}

export function parseText(field: string, text: string, rule: TextRule): string {
  const { normalizedText, violation } = measureText(text, rule);
  if (violation) throw createFieldProblem(field, violation);
  return normalizedText;
}

export function getOwnedProfile(
  request: Pick<FakeRequest, 'state' | 'requireSession'>,
  profileId: string,
): Profile {
  const { accountId } = request.requireSession();
  const profile = request.state.profiles.find(
    ({ id, ownerId }) => id === profileId && ownerId === accountId,
  );
  if (!profile) throw new FakeProblem(404, 'not_found');
  return profile;
}
