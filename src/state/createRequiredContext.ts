import { createContext, useContext, type Context } from "react";

/** Returns a context and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === undefined) {
      throw new Error(`The ${name} context has no provider`);
    }
    return value;
  }
  return [context, useRequiredContext];
}
