import path from 'node:path';

import type { Reporter, TestCase } from '@playwright/test/reporter';

import { AREAS, getScenes } from './areas';
import {
  formatViewport,
  getScreenshotPath,
  OUTPUT_DIRECTORY,
  readCaptures,
  type Capture,
} from './captureRecords';
import { MAX_TILE_COUNT, writeContactSheet } from './contactSheet';
import { VARIANTS, VIEWPORTS } from './variants';

async function writeSheets(
  areaName: string,
  variantName: string,
  captures: Capture[],
): Promise<void> {
  for (const viewport of VIEWPORTS) {
    const directory = `sheets/${variantName}-${formatViewport(viewport)}`;
    const tiles = captures.map(({ name }) => ({
      label: name,
      imagePath: getScreenshotPath(variantName, viewport, name),
    }));
    for (let start = 0; start < tiles.length; start += MAX_TILE_COUNT) {
      const fileName = `${areaName}-${start / MAX_TILE_COUNT + 1}.jpg`;
      const sheetPath = path.join(OUTPUT_DIRECTORY, directory, fileName);
      await writeContactSheet(sheetPath, tiles.slice(start, start + MAX_TILE_COUNT), viewport);
    }
  }
}

function printFindings(variantName: string, captures: Capture[]): void {
  for (const { name, findings } of captures) {
    findings.forEach((finding) => console.log(`${variantName} ${name} ${finding}`));
  }
}

/** Writes the sheets and prints the findings of each area and variant in which a scene ran. */
export default class ContactSheetReporter implements Reporter {
  private readonly suiteTitles = new Set<string>();

  onTestEnd(test: TestCase): void {
    this.suiteTitles.add(test.parent.title);
  }

  async onEnd(): Promise<void> {
    for (const [areaName, area] of Object.entries(AREAS)) {
      const variants = VARIANTS.filter(({ name }) => this.suiteTitles.has(`${areaName} ${name}`));
      for (const variant of variants) {
        const records = Object.keys(getScenes(area, variant)).map((sceneName) =>
          readCaptures({ areaName, variantName: variant.name, sceneName }),
        );
        const captures = (await Promise.all(records)).flat();
        await writeSheets(areaName, variant.name, captures);
        printFindings(variant.name, captures);
      }
    }
    console.log(`The screenshots and their sheets are in ${OUTPUT_DIRECTORY}`);
  }
}
