// Prepares the development database, then runs the API, Metro and the preview until Ctrl-C.
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import concurrently from "concurrently";
import { Client, DatabaseError } from "pg";
import { createDatabase, DATABASE_URL } from "./postgres";

const HOST = "127.0.0.1";
const API_PORT = 8000;
const PORTS_BY_NAME = { API: API_PORT, Metro: 8081, Preview: 5173 };
const UNDEFINED_DATABASE_SQLSTATE = "3D000";

function checkServerPackages(): void {
  if (!existsSync("server/.venv/bin/uvicorn")) {
    throw new Error(
      "The server's packages are missing. Install Python 3.11 and Poetry 2, then run: poetry -C server install",
    );
  }
}

async function checkPortIsFree(name: string, port: number): Promise<void> {
  const server = createServer().listen(port, HOST);
  await once(server, "listening").catch(() => {
    throw new Error(`Port ${port} (${name}) is in use by another process.`);
  });
  await once(server.close(), "close");
}

async function createDatabaseIfMissing(client: Client): Promise<void> {
  try {
    await client.connect();
  } catch (error) {
    const isMissing =
      error instanceof DatabaseError &&
      error.code === UNDEFINED_DATABASE_SQLSTATE;
    if (!isMissing || !client.database) {
      throw error;
    }
    await createDatabase(client.database);
  } finally {
    await client.end();
  }
}

async function prepareDatabase(): Promise<void> {
  const client = new Client(DATABASE_URL);
  await createDatabaseIfMissing(client).catch((error: Error) => {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error.message}). Start it, or set DATABASE_URL.`,
    );
  });
  const migration = spawnSync(".venv/bin/alembic", ["upgrade", "head"], {
    cwd: "server",
    env: { ...process.env, DATABASE_URL },
    stdio: "inherit",
  });
  if (migration.status !== 0) {
    throw new Error("`alembic upgrade head` failed; its output is above.");
  }
}

async function startDevelopment(): Promise<void> {
  checkServerPackages();
  for (const [name, port] of Object.entries(PORTS_BY_NAME)) {
    await checkPortIsFree(name, port);
  }
  await prepareDatabase();

  for (const [name, port] of Object.entries(PORTS_BY_NAME)) {
    console.log(`${name.padEnd(8)} http://${HOST}:${port}`);
  }
  console.log("Sign-in codes appear in the [api] output. Ctrl-C stops all.\n");

  const { result } = concurrently(
    [
      {
        name: "api",
        command: `.venv/bin/uvicorn dev.main:create_development_app --factory --host ${HOST} --port ${API_PORT} --reload --log-level warning`,
        cwd: "server",
        env: { DATABASE_URL },
      },
      { name: "metro", command: "npm start --silent" },
      { name: "preview", command: "npm run preview --silent" },
    ],
    { killOthersOn: ["failure", "success"], prefixColors: ["auto"] },
  );
  // concurrently has already printed which process failed.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
