// Collects the SQL migrations into one JSON file, because Metro cannot import SQL.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const MIGRATION_DIRECTORY = "src/database/migrations";

const migrations = readdirSync(MIGRATION_DIRECTORY)
  .filter(fileName => fileName.endsWith(".sql"))
  .sort()
  .map(fileName =>
    readFileSync(join(MIGRATION_DIRECTORY, fileName), "utf8")
      .split("--> statement-breakpoint")
      .map(statement => statement.trim()),
  );

writeFileSync(
  join(MIGRATION_DIRECTORY, "bundle.json"),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
