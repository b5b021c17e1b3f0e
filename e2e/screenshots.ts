// Draws the README's pictures from a fresh demo.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";
import { findChromium } from "../scripts/programs.mjs";

const PHONE = { width: 390, height: 844 };
const SCALE = 1.5;
const GAP = 24;
const THE_MARAIS = { latitude: 48.8606, longitude: 2.3562 };
const OUTPUT = path.join(import.meta.dirname, "../docs/screenshots");

async function startDemo(folder: string) {
  const demo = spawn(
    process.execPath,
    ["--import", "tsx", "packages/api/src/cli/main.ts", "demo"],
    {
      env: { ...process.env, DATA_DIR: folder, PORT: "0", LOG_LEVEL: "error" },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  for await (const line of createInterface(demo.stdout)) {
    const origin = line.match(/http:\/\/[\w.]+:\d+/)?.[0];
    if (origin) return { origin, stop: () => Promise.all([once(demo, "exit"), demo.kill()]) };
  }
  throw new Error("The demo did not start.");
}

async function shoot(page: Page): Promise<Buffer> {
  // Photos fade in, and the map draws after its data has come.
  await page.waitForTimeout(4000);
  const [width, height] = [PHONE.width * SCALE, PHONE.height * SCALE];
  const corners = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="36"/></svg>`;
  return sharp(await page.screenshot())
    .composite([{ input: Buffer.from(corners), blend: "dest-in" }])
    .toBuffer();
}

function saveSideBySide(name: string, shots: Buffer[]): Promise<unknown> {
  const step = PHONE.width * SCALE + GAP;
  const size = { width: shots.length * step + GAP, height: PHONE.height * SCALE + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: "#e8e3e5" } })
    .composite(shots.map((input, at) => ({ input, left: GAP + at * step, top: GAP })))
    .webp({ quality: 85 })
    .toFile(path.join(OUTPUT, `${name}.webp`));
}

const folder = await mkdtemp(path.join(tmpdir(), "dish-screenshots-"));
const demo = await startDemo(folder);
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  await mkdir(OUTPUT, { recursive: true });
  const page = await browser.newPage({
    baseURL: demo.origin,
    viewport: PHONE,
    deviceScaleFactor: SCALE,
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    geolocation: THE_MARAIS,
    permissions: ["geolocation"],
  });
  const visit = async (address: string) => page.goto(`/app${address}`).then(() => shoot(page));

  await page.goto("/app/");
  await page.getByRole("button", { name: /^Camille/ }).click();
  await page.getByRole("searchbox").waitFor();
  const map = await shoot(page);
  await page.getByRole("searchbox").fill("carbonara");
  await page
    .getByRole("link", { name: /carbonara/i })
    .first()
    .click();
  const dish = await shoot(page);
  const dishId = page.url().split("/").at(-1);
  await saveSideBySide("app", [map, dish, await visit("/meets"), await visit("/achievements")]);

  await page.emulateMedia({ colorScheme: "dark" });
  const filtered = await visit("/?cuisine=french");
  await page.goto(`/app/meet/new?dishId=${dishId}`);
  await page.getByText("Spaghetti carbonara").waitFor();
  const professional = page.getByRole("radio", { name: /^Professional/ });
  if (!(await professional.isVisible()))
    await page.getByRole("button", { name: "Continue" }).click();
  await professional.click();
  const dark = [filtered, await shoot(page), await visit("/my-reviews"), await visit("/passport")];
  await saveSideBySide("dark", dark);
} finally {
  await browser.close();
  await demo.stop();
  await rm(folder, { recursive: true });
}
