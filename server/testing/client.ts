import { randomUUID } from "node:crypto";

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read replies freely
export type Json = any;

/** One phone's view of the API. */
export class Client {
  token = "";
  email = `${randomUUID()}@example.org`;

  constructor(
    public url: string,
    public device: string = randomUUID(),
  ) {}

  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<{ status: number; body: Json }> {
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        "content-type": "application/json",
        "x-device-id": this.device,
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    return { status: response.status, body: JSON.parse((await response.text()) || "null") };
  }

  /** The reply's body. Any status but 200 throws. */
  async ok(method: string, path: string, body?: unknown) {
    const reply = await this.send(method, path, body);
    if (reply.status !== 200)
      throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  get(path: string) {
    return this.ok("GET", path);
  }

  async signIn(email = this.email): Promise<this> {
    this.email = email;
    this.token = (await this.ok("POST", "/auth/signin", { provider: "local", token: email })).token;
    return this;
  }

  /** Buys in the local store, whose account is the device. */
  async buy(planId = "yearly"): Promise<string> {
    const { receipt } = await this.ok("POST", "/local/store/purchase", { account: this.device, planId });
    await this.ok("POST", "/entitlements/verify", { store: "local", receipt });
    return receipt;
  }

  storeEvent(type: string) {
    return this.ok("POST", "/local/store/events", { account: this.device, type });
  }

  setClock(now: string | null) {
    return this.ok("POST", "/local/clock", { now });
  }
}
