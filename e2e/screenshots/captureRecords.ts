import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export type Capture = { name: string; findings: string[] };
export type SceneId = { areaName: string; variantName: string; sceneName: string };
export type Viewport = { width: number; height: number };

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../output/screenshots', import.meta.url));

export function formatViewport({ width, height }: Viewport): string {
  return `${width}x${height}`;
}

export function getScreenshotPath(variantName: string, viewport: Viewport, name: string): string {
  return path.join(OUTPUT_DIRECTORY, `${variantName}-${formatViewport(viewport)}`, `${name}.png`);
}

function getRecordPath({ areaName, variantName, sceneName }: SceneId): string {
  return path.join(OUTPUT_DIRECTORY, 'records', `${areaName}-${variantName}-${sceneName}.json`);
}

/** The record outlives the run, so that a run of one scene still writes its area's whole sheets. */
export async function writeCaptures(sceneId: SceneId, captures: Capture[]): Promise<void> {
  const recordPath = getRecordPath(sceneId);
  await mkdir(path.dirname(recordPath), { recursive: true });
  await writeFile(recordPath, JSON.stringify(captures));
}

/** Returns no captures for a scene that has not run. */
export async function readCaptures(sceneId: SceneId): Promise<Capture[]> {
  return JSON.parse(await readFile(getRecordPath(sceneId), 'utf8').catch(() => '[]'));
}
