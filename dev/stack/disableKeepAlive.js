// ─── disableKeepAlive ────────────────────────────────────────────────────────
// Preloaded into the Firebase CLI. It names the function to run over IPC and then sends the request to the shared
// worker. On a reused connection the request can overtake the name, and so run the previous function.

const http = require('node:http');

// The worker inherits the preload.
if (!process.env.FUNCTIONS_EMULATOR) http.globalAgent = new http.Agent({ keepAlive: false });
