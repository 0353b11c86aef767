import { SetupError } from "./config";

/** Runs an entry point. A fault in the setup ends it with advice, not a stack trace. */
export function runProgram(program: () => Promise<void>): void {
  program().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}

/** Resolves on Ctrl+C or a supervisor's request to stop. */
export function untilAskedToStop(): Promise<void> {
  // npm passes a terminal's signal on, so the same one can arrive twice.
  return new Promise((resolve) => {
    process.on("SIGINT", () => resolve()).on("SIGTERM", () => resolve());
  });
}
