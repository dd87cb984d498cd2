// Draws the app's icons. The mark is four seats in a square, one of them a pickleball.
import path from "node:path";

import { chromium } from "@playwright/test";
import range from "lodash/range";

import { getLaunchOptions } from "../scripts/chromium";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/images");
const BALL_COLOR = "#D9F94A";

interface IconImage {
  name: string;
  size: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  /** The background's corner radius in percent, or null for a transparent background. */
  cornerRadius: number | null;
  ballColor?: string;
}

const IMAGES: IconImage[] = [
  { name: "icon", size: 1024, markScale: 0.62, cornerRadius: 0 },
  // Android may crop an adaptive icon to a circle 61% as wide as the image.
  { name: "adaptive-icon", size: 1024, markScale: 0.44, cornerRadius: null },
  { name: "notification-icon", size: 96, markScale: 0.84, cornerRadius: null, ballColor: "#FFF" },
  { name: "logo", size: 192, markScale: 0.62, cornerRadius: 24 },
  { name: "favicon", size: 48, markScale: 0.72, cornerRadius: 22 },
];

function drawMark(ballColor: string): string {
  // Each seat is a disc with one square corner, which points at the centre.
  const seats = [90, 180, 270].map(
    (angle) =>
      `<path transform="rotate(${angle})" fill="#FFF" d="M3 -26.5a23.5 23.5 0 1 1 23.5 23.5H7a4 4 0 0 1 -4 -4z"/>`,
  );
  const holes = range(0, 360, 60).map(
    (angle) => `<circle transform="rotate(${angle})" cx="13.5" r="3.6"/>`,
  );
  return `${seats.join("")}
    <g transform="translate(26.5 -26.5)">
      <mask id="holes"><circle r="23.5" fill="#FFF"/><circle r="3.6"/>${holes.join("")}</mask>
      <circle r="23.5" fill="${ballColor}" mask="url(#holes)"/>
    </g>`;
}

function drawImage({ markScale, cornerRadius, ballColor = BALL_COLOR }: IconImage): string {
  const background =
    cornerRadius === null
      ? ""
      : `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#blue)"/>`;
  return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    <linearGradient id="blue" x2="1" y2="1">
      <stop stop-color="#1E7BE0"/><stop offset="1" stop-color="#0D47A1"/>
    </linearGradient>
    ${background}
    <g transform="scale(${markScale})">${drawMark(ballColor)}</g>
  </svg>`;
}

async function buildImages() {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.size, height: image.size });
      await page.setContent(drawImage(image));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${image.name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void buildImages();
