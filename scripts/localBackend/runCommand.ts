/** An error whose message is a complete sentence for the developer; no stack is printed. */
export class CommandError extends Error {}

type Cleanup = () => unknown;
const cleanups: Cleanup[] = [];
let exitTask: Promise<never> | undefined;

/** Registers a step that runs, in reverse order of registration, when the command ends. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

function exitCommand(exitCode: number): Promise<never> {
  exitTask ??= (async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
    process.exit(exitCode);
  })();
  return exitTask;
}

export function failCommand(error: unknown): Promise<never> {
  if (!exitTask) console.error(error instanceof CommandError ? error.message : error);
  return exitCommand(1);
}

/** Runs a script's main function, then stops whatever it started, also after Ctrl-C. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitCommand(130));
  }
  main().then(() => exitCommand(0), failCommand);
}

export function waitForInterrupt(): Promise<never> {
  return new Promise(() => {});
}
