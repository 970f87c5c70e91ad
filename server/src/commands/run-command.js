/** Runs a command-line entry point; a failure prints one line to stderr and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error.detail ?? (error.message || error.code));
    process.exit(1);
  }
}
