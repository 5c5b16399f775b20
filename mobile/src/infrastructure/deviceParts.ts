import type { ComponentType } from "react";
import type { Billing } from "@/application/billing";
import type { Api } from "@/application/ports";
import type { Push } from "@/application/push";

/** The phone's store and push service. */
export interface Device {
  billing: Billing;
  push: Push;
  /** For a device that draws its own sheets and banners. */
  Overlay?: ComponentType;
  /** For a device with a sign-in of its own. */
  SignIn?: ComponentType<{ busy: boolean; onToken(token: string): void }>;
}

export type OpenDevice = (api: Api, deviceId: string) => Promise<Device>;
