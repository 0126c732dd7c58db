import { DrizzleQueryError } from 'drizzle-orm';
import { parseConfig } from '../config.ts';
import { closeDependencies, createDependencies } from '../dependencies.ts';
import { createAdminProgram, type AdminAction } from './admin-program.ts';

async function runAction(action: AdminAction): Promise<void> {
  const dependencies = createDependencies(parseConfig(process.env));
  try {
    console.log(await action(dependencies));
  } finally {
    await closeDependencies(dependencies);
  }
}

function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `Query failed: ${describeError(error.cause)}`;
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

try {
  await createAdminProgram(runAction).parseAsync();
} catch (error) {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
}
