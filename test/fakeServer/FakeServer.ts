import { randomUUID } from "node:crypto";
import { FIELD_LIMITS } from "../../src/api/generated/fieldLimits";
import { MAX_ASSET_BYTES } from "../../src/database/assetFiles";
import type { Envelope } from "../../src/domain/records";
import { FakeAccount } from "./FakeAccount";
import { FakeSocket } from "./FakeSocket";

const MAX_BATCH_RECORDS = 500;

export type FakeBackup = Map<string, FakeAccount>;

function respond(status: number, body?: object) {
  return new Response(body && JSON.stringify(body), { status });
}

/** Checks only the length of text fields, which is enough to provoke a 422. */
function isValidRecord({ type, data }: Envelope) {
  const model = `${type[0]!.toUpperCase()}${type.slice(1)}Data`;
  const limits: Record<string, number> =
    FIELD_LIMITS[model as keyof typeof FIELD_LIMITS];
  return Object.entries(data ?? {}).every(
    ([field, value]) =>
      typeof value !== "string" || value.length <= (limits[field] ?? Infinity),
  );
}

function normalizeEmail(email: string) {
  return email.trim().toLowerCase();
}

/** The sync server in memory, at the level of `fetch`. The contract suite keeps it true to the real one. */
export class FakeServer {
  readonly url = "https://sync.example.com";
  latencyMs = 0;
  isOffline = false;
  /** Answers each request whose method and path match `pattern`, such as `PUT /assets/…`, with `status`. */
  refusal:
    | { status: number; pattern?: RegExp; headers?: Record<string, string> }
    | undefined;
  /** Every request that arrived. */
  readonly requests: Request[] = [];

  private epoch = 1;
  private accounts = new Map<string, FakeAccount>();
  private readonly codes = new Map<string, string>();
  private readonly emailsByToken = new Map<string, string>();
  private readonly sockets: FakeSocket[] = [];

  readonly fetch: typeof fetch = async (input, init) => {
    const request = input instanceof Request ? input : new Request(input, init);
    await this.waitForLatency(request.signal);
    if (this.isOffline || request.signal.aborted) {
      throw new TypeError("Network request failed");
    }
    this.requests.push(request);
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const { refusal } = this;
    if (refusal && (refusal.pattern?.test(route) ?? true)) {
      return new Response(null, refusal);
    }
    return route.startsWith("POST /auth/")
      ? this.handleSignIn(route, await request.json())
      : this.handleAuthorized(route, request);
  };

  readonly createWebSocket = (): WebSocket => {
    const socket = new FakeSocket(!this.isOffline, token =>
      this.emailsByToken.has(token),
    );
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  };

  async readSignInCode(email: string) {
    return this.codes.get(normalizeEmail(email))!;
  }

  getAccount(email: string) {
    return this.accounts.get(email);
  }

  expireSessions() {
    this.emailsByToken.clear();
  }

  closeSockets() {
    this.sockets.splice(0).forEach(socket => socket.close());
  }

  createBackup(): FakeBackup {
    return new Map(
      [...this.accounts].map(([email, account]) => [email, account.clone()]),
    );
  }

  restoreBackup(backup: FakeBackup) {
    this.accounts = backup;
    // A copy, so that the backup can be restored again.
    this.accounts = this.createBackup();
    this.epoch++;
    this.closeSockets();
  }

  private async waitForLatency(signal: AbortSignal) {
    if (this.latencyMs > 0) {
      await new Promise(resolve => {
        setTimeout(resolve, this.latencyMs);
        signal.addEventListener("abort", resolve);
      });
    }
  }

  private handleSignIn(route: string, body: { email: string; code?: string }) {
    const email = normalizeEmail(body.email);
    if (route === "POST /auth/code") {
      this.codes.set(email, String(100_000 + this.requests.length));
      return respond(204);
    }
    if (this.codes.get(email) !== body.code) {
      return respond(401);
    }
    this.codes.delete(email);
    const account = this.accounts.get(email) ?? new FakeAccount(randomUUID());
    const token = randomUUID();
    this.accounts.set(email, account);
    this.emailsByToken.set(token, email);
    return respond(200, { token, accountId: account.id, epoch: this.epoch });
  }

  private async handleAuthorized(route: string, request: Request) {
    const token =
      request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
    const email = this.emailsByToken.get(token) ?? "";
    const account = this.accounts.get(email);
    if (!account) {
      return respond(401);
    }
    if (route === "DELETE /auth/session") {
      this.emailsByToken.delete(token);
      return respond(204);
    }
    if (route === "DELETE /account") {
      this.accounts.delete(email);
      this.findTokens(email).forEach(entry => this.emailsByToken.delete(entry));
      return respond(204);
    }
    if (route === "GET /sync") {
      const query = new URL(request.url).searchParams;
      const page = account.readPage(
        query.get("since"),
        Number(query.get("limit") ?? 1000),
      );
      return respond(200, { ...page, epoch: this.epoch });
    }
    if (route.includes(" /assets/")) {
      return this.handleAsset(account, request);
    }
    const response = await this.handleWrite(account, request);
    const tokens = this.findTokens(email);
    this.sockets
      .filter(socket => tokens.includes(socket.token ?? ""))
      .forEach(socket => socket.emitEvent("changed"));
    return response;
  }

  private async handleWrite(account: FakeAccount, request: Request) {
    const body = JSON.parse(await request.text());
    const records: Envelope[] =
      request.method === "PUT" ? [body] : body.records;
    if (records.length > MAX_BATCH_RECORDS || !records.every(isValidRecord)) {
      return respond(422);
    }
    const rejectedRecords = records.flatMap(
      record => account.writeRecord(record) ?? [],
    );
    if (request.method === "POST") {
      return respond(200, { rejectedRecords });
    }
    const [currentRecord] = rejectedRecords;
    return currentRecord ? respond(409, { currentRecord }) : respond(204);
  }

  private async handleAsset({ assets }: FakeAccount, request: Request) {
    const assetId = request.url.split("/").at(-1)!;
    const storedBytes = assets.get(assetId);
    if (request.method === "GET") {
      return storedBytes ? new Response(storedBytes.slice()) : respond(404);
    }
    const file = (await request.formData()).get("file") as Blob;
    if (file.size > MAX_ASSET_BYTES) {
      return respond(413);
    }
    assets.set(
      assetId,
      storedBytes ?? new Uint8Array(await file.arrayBuffer()),
    );
    return respond(204);
  }

  private findTokens(email: string) {
    return [...this.emailsByToken.keys()].filter(
      token => this.emailsByToken.get(token) === email,
    );
  }
}
