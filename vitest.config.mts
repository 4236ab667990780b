import { defineConfig } from "vitest/config";

const contractTests = "test/contract/**/*.test.ts";
const setupFiles = ["test/support/vitestSetup.ts"];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "logic",
          include: ["test/{features,protocols,shared,i18n,dev,faults}/**/*.test.ts", contractTests],
          setupFiles,
          provide: { peer: "fake" },
          testTimeout: 20_000,
        },
      },
      {
        test: {
          name: "integration",
          include: ["test/integration/protocols/**/*.test.ts", contractTests],
          setupFiles,
          provide: { peer: "real" },
          testTimeout: 60_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
