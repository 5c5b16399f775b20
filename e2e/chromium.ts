import { onPath } from "./onPath.ts";

const executablePath = process.env.CHROMIUM ?? onPath("chromium", "chromium-browser", "google-chrome");
if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM to its path.");

/** No name resolves, so the browser can reach nothing but loopback. */
export const launchOptions = {
  executablePath,
  args: ["--disable-quic", "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
};
export const PHONE = { width: 390, height: 844 };
