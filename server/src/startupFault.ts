/** A reason not to start that whoever runs the server can fix. Its message says how. */
export class StartupFault extends Error {}

/** Runs an entry point, and reports a `StartupFault` without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupFault ? error.message : error);
    process.exit(1);
  }
}
