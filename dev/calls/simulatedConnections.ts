// ─── simulatedConnections ────────────────────────────────────────────────────
// Marks the connections that belong to no device.

export const SIMULATED_CONNECTION_ID = 'simulated';
