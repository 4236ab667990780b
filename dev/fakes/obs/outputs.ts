import type { ModuleContext, RequestHandler } from "./module";

export interface OutputModule {
  handlers: Record<string, RequestHandler>;
}

export function createOutputModule(context: ModuleContext): OutputModule {
  return { handlers: {} };
}
