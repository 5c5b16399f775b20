// Asks a certificate's issuer whether it has been revoked (OCSP, RFC 6960), with the checks that Apple's server library makes.
import { Refusal } from "@destinos/core";
import { AuthorityInfoAccessExtension, type X509Certificate } from "@peculiar/x509";
import { millisecondsInMinute } from "date-fns/constants";
import { BasicOCSPResponse, Certificate, OCSPRequest, OCSPResponse } from "pkijs";
import type { Clock } from "../../application/ports.ts";
import { reasonOf } from "../../domain/errors.ts";
import { PROVIDER_TIMEOUT_MS } from "../providerCalls.ts";

const CLOCK_SLACK_MS = millisecondsInMinute;
const GOOD_FOR_MS = 15 * millisecondsInMinute;
const STATUS_GOOD = 0;
/** RSA and ECDSA, each with SHA-256, SHA-384 or SHA-512. */
const STRONG_SIGNATURE = /^1\.2\.840\.(113549\.1\.1\.1[123]|10045\.4\.3\.[234])$/;

export interface CertificateChain {
  leaf: X509Certificate;
  intermediate: X509Certificate;
  root: X509Certificate;
}

/** Whether a time falls in a period of validity, allowing for clocks that differ a little. */
export function isWithin(from: Date, until: Date, at: number): boolean {
  return from.getTime() - CLOCK_SLACK_MS <= at && at <= until.getTime() + CLOCK_SLACK_MS;
}

async function askResponder(url: string, request: OCSPRequest): Promise<BasicOCSPResponse> {
  const reply = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/ocsp-request" },
    body: Buffer.from(request.toSchema(true).toBER()),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  if (!reply.ok) throw new Error(`The responder answered ${reply.status}.`);
  const { responseBytes } = OCSPResponse.fromBER(new Uint8Array(await reply.arrayBuffer()));
  if (!responseBytes) throw new Error("The responder gave no status.");
  return BasicOCSPResponse.fromBER(new Uint8Array(responseBytes.response.valueBlock.valueHexView));
}

/** False if the issuer does not vouch for the certificate. Throws if no trustworthy answer could be had. */
async function isGood(subject: X509Certificate, signer: X509Certificate, now: number): Promise<boolean> {
  const url = subject.getExtension(AuthorityInfoAccessExtension)?.ocsp[0]?.value;
  if (!url) return false;
  const certificate = Certificate.fromBER(subject.rawData);
  const issuer = Certificate.fromBER(signer.rawData);
  const request = new OCSPRequest();
  await request.createForCertificate(certificate, { hashAlgorithm: "SHA-256", issuerCertificate: issuer });
  const response = await askResponder(url, request);

  // The answer is signed by the issuer itself, or by a responder that the issuer has certified for the purpose.
  response.certs = [...(response.certs ?? []), issuer];
  const strong = STRONG_SIGNATURE.test(response.signatureAlgorithm.algorithmId);
  if (!strong || !(await response.verify({ trustedCerts: [issuer], trustedResponders: [issuer] })))
    throw new Error("The answer's signature is not acceptable.");

  const answer = response.tbsResponseData.responses.find(({ certID }) =>
    request.tbsRequest.requestList.some(({ reqCert }) => reqCert.isEqual(certID)),
  );
  if (!answer?.nextUpdate || !isWithin(answer.thisUpdate, answer.nextUpdate, now))
    throw new Error("The answer is out of date, or about another certificate.");
  return (await response.getCertificateStatus(certificate, issuer)).status === STATUS_GOOD;
}

/**
 * Gives the check for a chain that is already trusted. A good chain is remembered for 15 minutes.
 * With no trustworthy answer it throws `unavailable`, so that the phone keeps its receipt and tries again.
 */
export function revocationCheck(clock: Clock): (chain: CertificateChain) => Promise<boolean> {
  const foundGoodAt = new Map<string, number>();
  return async ({ leaf, intermediate, root }) => {
    const now = clock.now().getTime();
    const key = leaf.toString("base64") + intermediate.toString("base64");
    if (Math.abs(now - (foundGoodAt.get(key) ?? -Infinity)) < GOOD_FOR_MS) return false;
    const answers = await Promise.all([
      isGood(leaf, intermediate, now),
      isGood(intermediate, root, now),
    ]).catch((error: unknown) => {
      throw new Refusal(
        "unavailable",
        `Apple's certificates could not be checked for revocation. ${reasonOf(error)}`,
      );
    });
    if (answers.includes(false)) return true;
    foundGoodAt.set(key, now);
    return false;
  };
}
