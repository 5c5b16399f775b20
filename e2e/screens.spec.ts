// Walks every screen, checks its access and fit, and leaves a picture of it in test-results/screens.
import AxeBuilder from "@axe-core/playwright";
import { expect, FEATURED, test } from "./app.ts";

const SETTINGS = [
  { width: 390, height: 844, locale: "es-ES", colorScheme: "light", text: 1 },
  { width: 390, height: 844, locale: "en-GB", colorScheme: "dark", text: 1 },
  { width: 320, height: 568, locale: "es-ES", colorScheme: "dark", text: 1.3 },
  { width: 320, height: 568, locale: "en-GB", colorScheme: "light", text: 1.3 },
];

/** A browser has no text size setting that reaches the app, so this scales each text as a phone would. */
function enlargeText(factor) {
  const sized = [
    ...document.querySelectorAll('[dir="auto"]:not([aria-hidden], [data-enlarged], [role="tab"] *)'),
  ].map((element) => [element, getComputedStyle(element)]);
  for (const [element, { fontSize, lineHeight }] of sized) {
    Object.assign(element.style, {
      fontSize: `${parseFloat(fontSize) * factor}px`,
      lineHeight: `${parseFloat(lineHeight) * factor}px`,
    });
    element.dataset.enlarged = "";
  }
}

function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => !element.closest('[aria-hidden="true"]') && element.offsetParent,
    );
  const name = (element) => element.getAttribute("aria-label") ?? element.textContent;
  const small = shown(
    "input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch]",
  ).filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 48);
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  const clipped = shown('[dir="auto"]:not(input, textarea)').filter(
    (element) =>
      element.scrollWidth > element.clientWidth + 1 ||
      (element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element)),
  );
  return [
    ...small.map((element) => `small: ${name(element)}`),
    ...clipped.map((element) => `clipped: ${name(element)}`),
  ];
}

for (const { width, height, locale, colorScheme, text } of SETTINGS) {
  const label = `${width}-${locale.slice(0, 2)}-${colorScheme}`;
  test.describe(label, () => {
    test.use({ viewport: { width, height }, locale, colorScheme });

    test("every screen is accessible and fits", async ({ app, page }) => {
      test.slow();
      const check = async (name, ready) => {
        await expect(ready.first()).toBeVisible();
        await expect(
          page.getByRole("progressbar", { name: /Loading|Cargando/ }).first(),
        ).not.toBeInViewport();
        await page.evaluate(() =>
          Promise.all([
            document.fonts.ready,
            ...document.getAnimations().map((animation) => animation.finished),
          ]),
        );
        await page.evaluate(enlargeText, text);
        await page.screenshot({ path: `test-results/screens/${label}-${name}.png` });
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect.soft([...serious, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
      };
      const visit = async (path, name, ready) => page.goto(path).then(() => check(name, ready));
      const checkFoot = async (name, last) =>
        last
          .last()
          .scrollIntoViewIfNeeded()
          .then(() => check(name, last));

      await visit("/", "postings", app.link(/Abiyán/));
      await app.button(/^(Country|País)$/).click();
      await check("countries", page.getByRole("radio"));
      await visit("/?open=true&q=visadoz+latinoamerica+C1", "postings-search", app.link(/Bogotá/));
      await app.openFeatured();
      await check("posting", app.heading(FEATURED.name));
      await app.button(/^Add to fav|^Añadir a fav/).click();
      await checkFoot("posting-locked", app.button(/^(City|Ciudad)/));
      await app.button(/Add to comparison|Añadir a la comp/).click();
      await app.button(/Estimate salary|Estimar sueldo/).click();
      await check("calculator", app.text(/Gross monthly|Bruto mensual/));
      await checkFoot("calculator-result", app.text(/an estimate|una estimación/));
      await visit("/situation", "situation", app.field(/Children|Hijos/));
      await visit("/preference", "preference", app.text(FEATURED.code));
      await page.goto(`/postings/${(await app.posting("7000011")).id}`);
      await app.button(/Add to comparison|Añadir a la comp/).click();
      await check("posting-range", app.text("×3"));
      await app.button(/See comparison|Ver comparación/).click();
      await check("compare", app.text(FEATURED.code));
      await visit("/gazette", "gazette", app.link(/BOE-A/));
      await app.button(/^(Dates|Fechas)$/).click();
      await check("dates", app.button(/^(Done|Listo)$/));
      await app.button(/^(Done|Listo)$/).click();
      await app.link(/BOE-A/).first().click();
      await check("gazette-item", app.link(/official text|texto oficial/));
      await page.goto("/gazette?q=dakar");
      await app.link(/Closes|Cierra/).click();
      await checkFoot("gazette-thread", app.link(/^(Correction|Corrección)/));
      await visit("/jobs", "jobs", app.link(/Tánger/));
      await app.link(/Tánger/).click();
      await check("job", app.link(/Open source|Abrir la fuente/));
      await visit("/assistant", "assistant", app.text(/5 of 5|5 de 5/));
      await app.ask("¿Qué puestos hay en Tánger?");
      await check("answer", app.link(/Tánger/));
      await visit("/profile", "profile", app.link(/\(1\)/));
      await visit("/sign-in", "sign-in", app.field(/mail|Correo/));
      await visit("/paywall?feature=holders", "paywall", page.getByRole("radio"));
      await visit("/legal/privacy", "privacy", app.text(/analytics|analítica/));

      await app.signInWithGo();
      await check("profile-go", app.text(/^GO$/));
      await checkFoot("profile-foot", app.button(/Delete account|Eliminar cuenta/));
      await app.button(/Delete account|Eliminar cuenta/).click();
      await check("delete", app.button(/^(Cancel|Cancelar)$/));
      await app.openFeatured();
      await checkFoot("posting-go", app.text(/Quality of life|Calidad de vida/));
      await visit("/favourites", "favourites", app.button(/Alerts on|Avisos activados/));
      await visit("/alerts", "alerts", app.text(/No alerts yet|no tienes avisos/));
      await visit("/searches", "searches", app.text(/No saved searches|no tienes búsquedas/));
      await visit("/support", "support", app.field(/Subject|Asunto/));
      await app.openLocalControls();
      await check("local", app.button(/^(Refund|Reembolsar)$/));
      await page.goto("/");
      await app.button(/^(Level|Nivel)$/).click();
      await check("levels", page.getByRole("radio"));
    });
  });
}
