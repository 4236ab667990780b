function describeFailure(error: unknown): unknown {
  const { code, port } = error as NodeJS.ErrnoException & { port?: number };
  if (code !== "EADDRINUSE") return error;
  return `Port ${port} is already in use. Stop the program that holds it (a real OBS or OpenLP, or another "npm run dev") and try again.`;
}

/** Runs the main function of a command and exits with code 1, and a readable message, when it fails. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(describeFailure(error));
    process.exit(1);
  });
}
