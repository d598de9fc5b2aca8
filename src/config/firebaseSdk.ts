// ─── firebaseSdk ─────────────────────────────────────────────────────────────
// The Firebase SDK. A phone has it from the start, but a browser loads it after the first screen. So code that can
// run before then calls it inside `withFirebaseSdk`, as `runRequest` and the live queries do.

import * as sdk from './firebaseExports';

export * from './firebaseExports';

/** For the exports that are not functions. */
export function getFirebaseSdk(): typeof sdk {
  return sdk;
}

/** Calls `run` once the SDK has loaded, and synchronously if it already has. */
export async function withFirebaseSdk<Result>(run: () => Result | Promise<Result>): Promise<Result> {
  return run();
}
