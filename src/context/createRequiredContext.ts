// ─── createRequiredContext ───────────────────────────────────────────────────
// A context without a default value, with a hook that throws outside its provider.

import { createContext, use, type Context } from 'react';

export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [context, useRequiredContext];
}
