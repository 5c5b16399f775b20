import { createPublicKey } from "node:crypto";
import { Refusal } from "@destinos/core";
import { BasicConstraintsExtension, X509Certificate } from "@peculiar/x509";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import { z } from "zod";

const LEAF_OID = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const SLACK_MS = 60_000;

export type AppleEnvironment = "Production" | "Sandbox";

export interface AppleTrust {
  roots: X509Certificate[];
  bundleId: string;
  appAppleId: number;
  environments: AppleEnvironment[];
}

async function signed(issuer: X509Certificate, subject: X509Certificate): Promise<boolean> {
  return (
    subject.issuer === issuer.subject &&
    subject.verify({ publicKey: issuer.publicKey, signatureOnly: true }).catch(() => false)
  );
}

/** Whether a configured root stands behind the App Store's intermediate and leaf at that time. Revocation is not checked. */
export async function isTrustedChain(
  leaf: X509Certificate,
  intermediate: X509Certificate,
  roots: X509Certificate[],
  at: number,
): Promise<boolean> {
  const inDate = ({ notBefore, notAfter }: X509Certificate): boolean =>
    notBefore.getTime() - SLACK_MS <= at && at <= notAfter.getTime() + SLACK_MS;
  const marked =
    leaf.getExtension(LEAF_OID) &&
    intermediate.getExtension(INTERMEDIATE_OID) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca;
  if (!marked || !inDate(leaf) || !inDate(intermediate) || !(await signed(intermediate, leaf))) return false;
  return (await Promise.all(roots.filter(inDate).map((root) => signed(root, intermediate)))).includes(true);
}

const app = z.object({ bundleId: z.string(), appAppleId: z.number(), environment: z.string() }).partial();
const scopeSchema = app
  .extend({ signedDate: z.number(), data: app, summary: app, appData: app, externalPurchaseToken: app })
  .partial();

async function verify(
  jws: string,
  kind: "transaction" | "renewalInfo" | "notification",
  trust: AppleTrust,
  now: number,
): Promise<unknown> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  const payload = decodeJwt(jws);
  const scope = scopeSchema.parse(payload);
  // The third certificate is the sender's own claim of a root, and is ignored.
  const [leaf, intermediate] = x5c.slice(0, 2).map((der) => new X509Certificate(der));
  if (
    x5c.length !== 3 ||
    !leaf ||
    !intermediate ||
    !(await isTrustedChain(leaf, intermediate, trust.roots, scope.signedDate ?? now))
  )
    return null;
  await compactVerify(
    jws,
    createPublicKey({ key: Buffer.from(leaf.publicKey.rawData), format: "der", type: "spki" }),
    { algorithms: ["ES256"] },
  );

  const about =
    kind === "notification"
      ? (scope.data ??
        scope.summary ??
        scope.appData ?? { environment: "Production", ...scope.externalPurchaseToken })
      : scope;
  const ours =
    trust.environments.includes(about.environment as AppleEnvironment) &&
    (kind === "renewalInfo" || about.bundleId === trust.bundleId) &&
    (kind !== "notification" || about.environment !== "Production" || about.appAppleId === trust.appAppleId);
  return ours ? payload : null;
}

/** The payload of signed App Store data, if Apple signed it for this app and an accepted environment. */
export async function verifyAppleData(...parameters: Parameters<typeof verify>): Promise<unknown> {
  const payload = await verify(...parameters).catch(() => null);
  if (!payload) throw new Refusal("invalid_receipt", "The App Store did not sign this for this app.");
  return payload;
}
