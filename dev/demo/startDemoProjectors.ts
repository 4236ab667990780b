export interface DemoProjectors {
  stop(): Promise<void>;
}

export async function startDemoProjectors(host: string): Promise<DemoProjectors> {
  return { stop: async () => {} };
}
