/** Runs a command-line script. If it fails, prints why without a stack trace. */
export function run(script: () => Promise<void>): void {
  script().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
