/** An error that the person running the program can fix. Its message is printed without a stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}
