// Which proxies may say, in X-Forwarded-For, whom a request is from.
import { isIP } from "node:net";
import ipaddr from "ipaddr.js";
import { z } from "zod";
import { list } from "./settingKinds.ts";

type Address = ipaddr.IPv4 | ipaddr.IPv6;
export type AddressRange = [Address, number];

const NAMED_RANGES = new Map([
  ["none", []],
  ["loopback", ["127.0.0.0/8", "::1/128"]],
  ["linklocal", ["169.254.0.0/16", "fe80::/10"]],
  ["uniquelocal", ["10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16", "fc00::/7"]],
]);

/** Some proxies add the port, as in "203.0.113.7:50412" or "[2001:db8::7]:50412". */
export function parseAddress(text: string = ""): Address | null {
  const bare = /^\[(.+)\](?::\d+)?$/.exec(text)?.[1] ?? text.replace(/^([\d.]+):\d+$/, "$1");
  return isIP(bare) ? ipaddr.process(bare) : null;
}

function parseRange(text: string): AddressRange | null {
  const [host = "", bits] = text.split("/");
  // Node's test is the strict one. The library would take "1", a count of proxies elsewhere, for 0.0.0.1.
  if (!isIP(host)) return null;
  if (bits !== undefined) return ipaddr.isValidCIDR(text) ? ipaddr.parseCIDR(text) : null;
  const address = ipaddr.process(host);
  return [address, address.toByteArray().length * 8];
}

export const proxyList = list.transform((entries, context) => {
  const ranges = entries.flatMap((entry) => NAMED_RANGES.get(entry) ?? entry).map(parseRange);
  if (ranges.every((range) => range !== null)) return ranges;
  context.addIssue('expected the proxies\' addresses or ranges, such as 10.0.0.5 or 10.0.0.0/24, or "none"');
  return z.NEVER;
});

export function isProxyIn(ranges: AddressRange[] = proxyList.parse("loopback")): (text: string) => boolean {
  return (text) => {
    const address = parseAddress(text);
    return address !== null && ipaddr.subnetMatch(address, { proxy: ranges }, "other") === "proxy";
  };
}
