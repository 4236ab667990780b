// Run once for each released schema: npx tsx test/support/writeDatabaseFixture.ts
import { writeFileSync } from "node:fs";
import { MIGRATIONS } from "../../src/shared/database/migrations";
import { saveCompleteVenue } from "./storedVenue";
import { createTestDevice } from "./testDevice";

async function writeDatabaseFixture() {
  const { database, connection, secrets } = await createTestDevice();
  await saveCompleteVenue(database);
  const pathPrefix = `test/fixtures/schema-${MIGRATIONS.length}`;
  // The flag "wx" refuses to replace an existing fixture.
  writeFileSync(`${pathPrefix}.db`, connection.sqlite.export(), { flag: "wx" });
  writeFileSync(`${pathPrefix}.secrets.json`, `${JSON.stringify(Object.fromEntries(secrets), null, 2)}\n`);
}

void writeDatabaseFixture();
