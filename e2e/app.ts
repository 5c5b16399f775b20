import { randomUUID } from "node:crypto";
import { existsSync, statSync } from "node:fs";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { WEB_DIR, withSandbox } from "./sandbox.ts";

export { expect };

/** The sandbox's posting with a module, a recent call, two holders and city figures. */
export const FEATURED = { code: "7000001", name: "Agregado/Agregada Cultural" };

/** The app as a user works it, and the API for arranging a test. */
export class App {
  email = `${randomUUID()}@example.org`;

  constructor(
    readonly page,
    readonly sandbox,
  ) {}

  async api(method, path, data?, token?) {
    const headers = { "x-device-id": "arranger", ...(token && { authorization: `Bearer ${token}` }) };
    const response = await this.page.request.fetch(`/api${path}`, { method, data, headers });
    expect(response.ok(), await response.text()).toBe(true);
    return response.json();
  }

  async token(email = this.email) {
    return (await this.api("POST", "/auth/signin", { provider: "local", token: email })).token;
  }

  async posting(q) {
    return (await this.api("GET", `/postings?q=${encodeURIComponent(q)}`)).items[0];
  }

  /** Screens behind the current one stay in the page, hidden from assistive technology. */
  text(text) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  button(name) {
    return this.page.getByRole("button", { name, exact: typeof name === "string" });
  }

  link(name) {
    return this.page.getByRole("link", { name });
  }

  field(name) {
    return this.page.getByRole("textbox", { name });
  }

  heading(name) {
    return this.page.getByRole("heading", { name, exact: typeof name === "string" });
  }

  tab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  search(text) {
    return this.page.getByRole("searchbox").last().fill(text);
  }

  /** A list draws its cards a few at a time, so one turn of the wheel may find nothing to scroll yet. */
  scrollUntil(check) {
    return expect(async () => {
      await this.page.mouse.move(200, 600);
      await this.page.mouse.wheel(0, 600);
      await check({ timeout: 300 });
    }).toPass({ intervals: [50] });
  }

  scrollTo(target) {
    return this.scrollUntil((briefly) => expect(target).toBeAttached(briefly));
  }

  async openFeatured() {
    await this.page.goto(`/postings/${(await this.posting(FEATURED.code)).id}`);
  }

  async finishSignIn(email = this.email) {
    await this.field(/E-mail address|Correo electrónico/).fill(email);
    await this.button(/^(Continue|Continuar)$/).click();
    await expect(this.heading(/^(Local sign-in|Acceso local)$/)).toBeHidden();
  }

  async signIn(email = this.email) {
    await this.page.goto("/profile");
    await this.button(/^(Sign in|Iniciar sesión)$/).click();
    await this.finishSignIn(email);
  }

  async pay(choice = /Confirm purchase|Confirmar compra/) {
    await this.button(/^(Buy|Comprar)$/).click();
    await this.button(choice).click();
  }

  async signInWithGo() {
    await this.signIn();
    await this.button(/Get GO|Conseguir GO/).click();
    await this.pay();
    await expect(this.text(/7 days left|quedan 7 días/)).toBeVisible();
  }

  async openLocalControls() {
    await this.page.goto("/profile");
    await this.button(/Manage subscription|Gestionar suscripción/).click();
  }

  async ask(question) {
    await this.field(/Your question|Tu pregunta/).fill(question);
    await this.button(/^(Send|Enviar)$/).click();
    await expect(this.field(/Your question|Tu pregunta/)).toHaveValue("");
  }

  stored() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  async deviceId() {
    return JSON.parse(JSON.parse(await this.stored())["device.1"]);
  }

  /** Airplane mode. An installed app still has its own files, so those are served from disk. */
  async goOffline() {
    const context = this.page.context();
    await context.route(/127\.0\.0\.1:\d+\/(?!api\/)/, (route) => {
      const file = join(WEB_DIR, decodeURIComponent(new URL(route.request().url()).pathname));
      return route.fulfill({
        path: existsSync(file) && statSync(file).isFile() ? file : join(WEB_DIR, "index.html"),
      });
    });
    await context.setOffline(true);
  }

  /** The app is closed while the days pass. Open, it could take a late reply's time as proof that the phone's clock is wrong. */
  async reopenAfter(days) {
    const address = this.page.url();
    await this.page.goto("about:blank");
    await this.page.clock.setSystemTime(Date.now() + days * 86_400_000);
    await this.page.goto(address);
  }
}

export const test = base.extend({
  /** Tests that change the sandbox's data set this. Playwright then runs them on other workers, with other sandboxes. */
  changesData: [false, { option: true, scope: "worker" }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
  sandbox: [({}, provide) => withSandbox(provide), { scope: "worker", timeout: 300_000 }],
  baseURL: ({ sandbox }, provide) => provide(sandbox.url),
  app: async ({ page, sandbox }, provide) => {
    const crashes = [];
    page.on("pageerror", (error) => crashes.push(error.message));
    const app = new App(page, sandbox);
    await provide(app);
    await app.api("POST", "/local/clock", { now: null });
    expect(crashes).toEqual([]);
  },
});
