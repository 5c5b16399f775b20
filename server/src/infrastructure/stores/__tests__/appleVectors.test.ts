import { existsSync, readFileSync } from "node:fs";
import * as x509 from "@peculiar/x509";
import { packageFile } from "../../packageFiles.ts";
import { rootBehind, verifyAppleData } from "../appleSignature.ts";

const vector = (path) => readFileSync(packageFile("../../shared/store-vectors", path));
const hasVectors = existsSync(packageFile("../../shared/store-vectors"));

(hasVectors ? test : test.skip)("Apple's published test vectors, where ../shared has them", async () => {
  const { jws, chains } = JSON.parse(vector("expected.json"));
  const certificate = (path) => new x509.X509Certificate(vector(path));
  const results = await Promise.all([
    ...jws.map(({ file, kind, roots, environment, bundleId, appAppleId }) =>
      verifyAppleData(
        vector(file).toString().trim(),
        kind,
        // Some of these certificates name Apple's real responder, which must never be asked.
        {
          roots: roots.map(certificate),
          environments: [environment],
          bundleId,
          appAppleId,
          isRevoked: async () => false,
        },
        Date.parse("2027-01-10T12:00:00Z"),
      ).then(
        () => true,
        () => false,
      ),
    ),
    ...chains.map(({ leaf, intermediate, roots, at }) =>
      rootBehind(certificate(leaf), certificate(intermediate), roots.map(certificate), Date.parse(at)),
    ),
  ]);
  expect(results).toHaveLength(16);
  expect(results.map((accepted) => (accepted ? "accept" : "reject"))).toEqual(
    [...jws, ...chains].map((item) => item.expect),
  );
});
