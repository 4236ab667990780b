export interface DemoSlides {
  stop(): Promise<void>;
}

export async function startDemoSlides(host: string): Promise<DemoSlides> {
  return { stop: async () => {} };
}
