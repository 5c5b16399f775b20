import { createPublicKey } from "node:crypto";
import { Refusal } from "@destinos/core";
import { BasicConstraintsExtension, X509Certificate } from "@peculiar/x509";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import { z } from "zod";
import { isWithin, type CertificateChain } from "./revocation.ts";

const LEAF_OID = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";

export type AppleEnvironment = "Production" | "Sandbox";
export type AppleDataKind = "transaction" | "renewalInfo" | "notification";

export interface AppleTrust {
  roots: X509Certificate[];
  bundleId: string;
  appAppleId: number;
  environments: AppleEnvironment[];
  isRevoked(chain: CertificateChain): Promise<boolean>;
}

const inDate = ({ notBefore, notAfter }: X509Certificate, at: number): boolean =>
  isWithin(notBefore, notAfter, at);

async function signed(issuer: X509Certificate, subject: X509Certificate): Promise<boolean> {
  return (
    subject.issuer === issuer.subject &&
    subject.verify({ publicKey: issuer.publicKey, signatureOnly: true }).catch(() => false)
  );
}

/** The configured root that stands behind the App Store's intermediate and leaf at that time, if one does. */
export async function rootBehind(
  leaf: X509Certificate,
  intermediate: X509Certificate,
  roots: X509Certificate[],
  at: number,
): Promise<X509Certificate | null> {
  const marked =
    leaf.getExtension(LEAF_OID) &&
    intermediate.getExtension(INTERMEDIATE_OID) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca;
  if (!marked || !inDate(leaf, at) || !inDate(intermediate, at) || !(await signed(intermediate, leaf)))
    return null;
  for (const root of roots) if (inDate(root, at) && (await signed(root, intermediate))) return root;
  return null;
}

const app = z.object({ bundleId: z.string(), appAppleId: z.number(), environment: z.string() }).partial();
const scopeSchema = app
  .extend({ signedDate: z.number(), data: app, summary: app, appData: app, externalPurchaseToken: app })
  .partial();

function isForOurApp(scope: z.infer<typeof scopeSchema>, kind: AppleDataKind, trust: AppleTrust): boolean {
  const about =
    kind === "notification"
      ? (scope.data ??
        scope.summary ??
        scope.appData ?? { environment: "Production", ...scope.externalPurchaseToken })
      : scope;
  return (
    trust.environments.includes(about.environment as AppleEnvironment) &&
    (kind === "renewalInfo" || about.bundleId === trust.bundleId) &&
    (kind !== "notification" || about.environment !== "Production" || about.appAppleId === trust.appAppleId)
  );
}

/** Makes every check that needs no network. Gives null, or throws, if one fails. */
async function signingChain(
  jws: string,
  kind: AppleDataKind,
  trust: AppleTrust,
  now: number,
): Promise<CertificateChain | null> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  const scope = scopeSchema.parse(decodeJwt(jws));
  // The third certificate is the sender's own claim of a root, and is ignored.
  const [leaf, intermediate] = x5c.slice(0, 2).map((der) => new X509Certificate(der));
  if (x5c.length !== 3 || !leaf || !intermediate) return null;
  const root = await rootBehind(leaf, intermediate, trust.roots, now);
  if (!root || !inDate(leaf, scope.signedDate ?? now) || !isForOurApp(scope, kind, trust)) return null;
  const key = createPublicKey({ key: Buffer.from(leaf.publicKey.rawData), format: "der", type: "spki" });
  await compactVerify(jws, key, { algorithms: ["ES256"] });
  return { leaf, intermediate, root };
}

/** The payload of signed App Store data, if Apple signed it for this app and an accepted environment. */
export async function verifyAppleData(
  jws: string,
  kind: AppleDataKind,
  trust: AppleTrust,
  now: number,
): Promise<unknown> {
  const chain = await signingChain(jws, kind, trust, now).catch(() => null);
  // Revocation comes last. It calls an address written in the certificate, so that must be Apple's own.
  if (!chain || (await trust.isRevoked(chain)))
    throw new Refusal("invalid_receipt", "The App Store did not sign this for this app.");
  return decodeJwt(jws);
}
