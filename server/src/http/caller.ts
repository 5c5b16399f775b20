import { planAllows, Refusal, type Feature, type Plan } from "@destinos/core";
import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";
import { userOfSession, type User } from "../application/accounts/sessions.ts";
import { planOf } from "../application/billing/entitlement.ts";
import type { Context } from "../application/ports.ts";
import { digestOf } from "../domain/ids.ts";
import { parseAddress } from "../infrastructure/proxies.ts";

const MAX_DEVICE_ID_LENGTH = 128;

/** One IPv6 customer has a whole /64, so that is their address. */
export function addressOf(request: FastifyRequest): string {
  const { ip } = request;
  const address = ip?.includes(":") ? parseAddress(ip) : null;
  if (!address) return ip;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

/** Who is making a request. The database is asked only when a handler needs to know. */
export class Caller {
  private found?: Promise<User | null>;

  constructor(
    private readonly context: Context,
    readonly request: FastifyRequest,
  ) {}

  get token(): string {
    return this.request.headers.authorization?.replace(/^Bearer /i, "") ?? "";
  }

  get deviceKey(): string | null {
    const id = this.request.headers["x-device-id"];
    return typeof id === "string" && id && id.length <= MAX_DEVICE_ID_LENGTH ? digestOf(id) : null;
  }

  device(): string {
    if (!this.deviceKey)
      throw new Refusal(
        "invalid_request",
        `Send an X-Device-Id header of up to ${MAX_DEVICE_ID_LENGTH} characters.`,
      );
    return this.deviceKey;
  }

  /** Null for a guest. A token that has ended is refused. */
  userOrGuest(): Promise<User | null> {
    return (this.found ??= this.token ? userOfSession(this.context, this.token) : Promise.resolve(null));
  }

  async user(): Promise<User> {
    const user = await this.userOrGuest();
    if (!user) throw new Refusal("unauthorized", "Sign in first.");
    return user;
  }

  async plan(): Promise<Plan> {
    const user = await this.userOrGuest();
    return user ? (await planOf(this.context, user.id)).plan : "free";
  }

  async mustHave(feature: Feature): Promise<void> {
    if (!planAllows(await this.plan(), feature)) throw new Refusal("plan_required", "This is part of GO.");
  }
}
