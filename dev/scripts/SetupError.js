/** A fault of the developer's machine; its message says what to do. */
class SetupError extends Error {}

/** Runs a script's main function, and prints a SetupError as one line. */
function runScript(main) {
  main().catch(error => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}

module.exports = { SetupError, runScript };
