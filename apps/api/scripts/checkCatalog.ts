// Runs the quality check on every template that matches the filters, in one process per core.
import cluster from 'node:cluster';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { loadCatalog } from '../src/catalog';
import { createShortHash } from '../src/catalog/hashing';
import { checkDocument } from '../src/catalog/quality/checkDocument';
import { FILTER_OPTIONS, filterTemplates } from './templateFilter';

type ShardResult = { faultLines: string[]; documentHashes: string[] };

const { values: options } = parseArgs({
  options: {
    ...FILTER_OPTIONS,
    processes: { type: 'string', default: String(availableParallelism()) },
  },
});
const shardCount = Number(options.processes);

async function checkShard(shardIndex: number): Promise<ShardResult> {
  const catalog = loadCatalog();
  const templates = filterTemplates(catalog.listTemplates(), options)
    // Templates of one message share their words and artwork, which then stay cached.
    .sort((first, second) =>
      first.composition.messageId.localeCompare(second.composition.messageId),
    );
  const shardLength = Math.ceil(templates.length / shardCount);
  const shard = templates.slice(shardIndex * shardLength, (shardIndex + 1) * shardLength);
  const result: ShardResult = { faultLines: [], documentHashes: [] };
  for (const { composition } of shard) {
    const document = catalog.composeDocument(composition);
    result.documentHashes.push(createShortHash(document));
    for (const { rule, layerId } of await checkDocument(document)) {
      result.faultLines.push([rule, layerId, ...Object.values(composition)].join('\t'));
    }
    // Canvases are freed only when the event loop turns.
    await new Promise(setImmediate);
  }
  return result;
}

async function runShard(shardIndex: number): Promise<ShardResult> {
  const worker = cluster.fork({ SHARD_INDEX: shardIndex });
  worker.once('exit', (exitCode) => {
    if (exitCode !== 0) {
      process.exit(1);
    }
  });
  const [result] = (await once(worker, 'message')) as [ShardResult];
  worker.disconnect();
  return result;
}

if (cluster.isPrimary) {
  const results = await Promise.all(
    Array.from({ length: shardCount }, (_, index) => runShard(index)),
  );
  const faultLines = results.flatMap((result) => result.faultLines);
  const documentHashes = results.flatMap((result) => result.documentHashes);
  const duplicateCount = documentHashes.length - new Set(documentHashes).size;
  faultLines.forEach((line) => console.log(line));
  console.log(
    `${documentHashes.length} templates, ${faultLines.length} faults, ${duplicateCount} duplicate documents`,
  );
  const hasPassed = faultLines.length === 0 && duplicateCount === 0;
  process.exitCode = hasPassed ? 0 : 1;
} else {
  process.send?.(await checkShard(Number(process.env.SHARD_INDEX)));
}
