// An invented certificate authority shaped like the App Store's, with its OCSP responder on loopback.
import * as x509 from "@peculiar/x509";
import * as asn1 from "asn1js";
import { SignJWT, type JWTPayload } from "jose";
import * as pki from "pkijs";
import { serveOnLoopback, type Loopback } from "./loopback.ts";

interface KeyHolder {
  certificate: x509.X509Certificate;
  privateKey: CryptoKey;
}

/** How the responder answers about one certificate. By default: good, from a delegated responder. */
export interface OcspAnswer {
  status?: keyof typeof STATUSES;
  signer?: keyof typeof SIGNERS;
  hash?: string;
  thisUpdate?: Date;
  nextUpdate?: Date;
  aboutAnother?: boolean;
  /** An HTTP reply to send instead. */
  reply?: [number, unknown];
}

export interface AppleAuthority extends Loopback {
  root: x509.X509Certificate;
  answers: { leaf?: OcspAnswer; intermediate?: OcspAnswer };
  sign(payload: JWTPayload, key?: CryptoKey): Promise<string>;
}

const LONG_AGO = new Date("2020-01-01");
const FAR_AHEAD = new Date("2049-01-01");

export const newKeys = (): Promise<CryptoKeyPair> =>
  crypto.subtle.generateKey({ name: "ECDSA", namedCurve: "P-256" }, true, ["sign", "verify"]);

/** With no issuer, the certificate signs itself. */
async function certify(
  name: string,
  issuer: KeyHolder | null,
  extensions: x509.Extension[],
  notAfter = FAR_AHEAD,
): Promise<KeyHolder> {
  const { publicKey, privateKey } = await newKeys();
  const subject = `CN=Test ${name}`;
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: "ECDSA", hash: "SHA-256" },
    notBefore: LONG_AGO,
    notAfter,
    extensions,
  });
  return { certificate, privateKey };
}

const IS_CA = [
  new x509.BasicConstraintsExtension(true, undefined, true),
  new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign, true),
];
const IS_RESPONDER = [new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.ocspSigning])];

const SIGNERS = {
  responder: (issuer: KeyHolder) => certify("responder", issuer, IS_RESPONDER),
  issuer: (issuer: KeyHolder) => issuer,
  stranger: () => certify("responder", null, IS_RESPONDER),
  notAResponder: (issuer: KeyHolder) =>
    certify("responder", issuer, [new x509.BasicConstraintsExtension(false)]),
  expired: (issuer: KeyHolder) => certify("responder", issuer, IS_RESPONDER, new Date("2021-01-01")),
  wrongKey: async (issuer: KeyHolder) => ({
    ...(await certify("responder", issuer, IS_RESPONDER)),
    ...(await newKeys()),
  }),
};

const tag = (tagNumber: number) => ({ idBlock: { tagClass: 3, tagNumber } });
const STATUSES = {
  good: new asn1.Primitive(tag(0)),
  revoked: new asn1.Constructed({ ...tag(1), value: [new asn1.GeneralizedTime({ valueDate: LONG_AGO })] }),
  unknown: new asn1.Primitive(tag(2)),
};

const parsed = ({ certificate }: KeyHolder): pki.Certificate => pki.Certificate.fromBER(certificate.rawData);

async function ocspResponse(subject: KeyHolder, issuer: KeyHolder, answer: OcspAnswer): Promise<Buffer> {
  const { status = "good", hash = "SHA-256", thisUpdate = LONG_AGO, nextUpdate = FAR_AHEAD } = answer;
  const signer = await SIGNERS[answer.signer ?? "responder"](issuer);
  const about = answer.aboutAnother ? await SIGNERS.notAResponder(issuer) : subject;
  const certID = await pki.CertID.create(parsed(about), {
    hashAlgorithm: "SHA-256",
    issuerCertificate: parsed(issuer),
  });
  const basic = new pki.BasicOCSPResponse({
    tbsResponseData: new pki.ResponseData({
      responderID: parsed(signer).subject,
      producedAt: thisUpdate,
      responses: [new pki.SingleResponse({ certID, certStatus: STATUSES[status], thisUpdate, nextUpdate })],
    }),
  });
  if (signer !== issuer) basic.certs = [parsed(signer)];
  await basic.sign(signer.privateKey, hash);
  const response = new pki.OCSPResponse({
    responseStatus: new asn1.Enumerated({ value: 0 }),
    responseBytes: new pki.ResponseBytes({
      responseType: "1.3.6.1.5.5.7.48.1.1",
      response: new asn1.OctetString({ valueHex: basic.toSchema().toBER() }),
    }),
  });
  return Buffer.from(response.toSchema().toBER());
}

export async function startAppleAuthority(leafExpiry: Date): Promise<AppleAuthority> {
  const responder = await serveOnLoopback(async ({ method, url, headers }) => {
    if (method !== "POST" || headers["content-type"] !== "application/ocsp-request") return [400, ""];
    const [subject, issuer, answer = {}] =
      url === "/leaf"
        ? [leaf, intermediate, authority.answers.leaf]
        : [intermediate, root, authority.answers.intermediate];
    return answer.reply ?? [200, await ocspResponse(subject, issuer, answer)];
  });
  const appleMarks = (oid: string, path: string): x509.Extension[] => [
    new x509.Extension(oid, false, Buffer.from([5, 0])),
    new x509.AuthorityInfoAccessExtension({ ocsp: responder.url + path }),
  ];
  const root = await certify("root", null, IS_CA);
  const intermediate = await certify("intermediate", root, [
    ...IS_CA,
    ...appleMarks("1.2.840.113635.100.6.2.1", "/intermediate"),
  ]);
  const leaf = await certify(
    "leaf",
    intermediate,
    appleMarks("1.2.840.113635.100.6.11.1", "/leaf"),
    leafExpiry,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));
  const authority: AppleAuthority = {
    ...responder,
    root: root.certificate,
    answers: {},
    sign: (payload, key = leaf.privateKey) =>
      new SignJWT(payload).setProtectedHeader({ alg: "ES256", x5c }).sign(key),
  };
  return authority;
}
