// ─── simulatedConnections ────────────────────────────────────────────────────
// Marks the connections that have no device behind them.

export const SIMULATED_CONNECTION_ID = 'simulated';
