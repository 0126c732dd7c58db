type ErrorReporter = (error: unknown) => void;

let errorReporter: ErrorReporter | undefined;

export function provideErrorReporter(reporter: ErrorReporter): void {
  errorReporter = reporter;
}

/** Reports an error that the app caught. Does nothing while crash reports are off. */
export function reportError(error: unknown): void {
  errorReporter?.(error);
}
