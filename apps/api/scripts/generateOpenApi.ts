// Writes openapi.json and the app's API types. With --check, fails when either file is stale.
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';
import { routes } from '../src/routes';
import { buildOpenApiDocument } from '../src/routes/openApi';

/** Schemas for which the app uses the type of the same name in @toran/design. */
const PACKAGE_TYPE_NAMES = ['BrandOverlay', 'DesignDocument'];

async function generateTypes(openApiJson: string): Promise<string> {
  const nodes = await openapiTS(openApiJson, {
    inject: `import type { ${PACKAGE_TYPE_NAMES.join(', ')} } from '@toran/design';`,
    transform: (_schema, { path }) => {
      const typeName = PACKAGE_TYPE_NAMES.find((name) => path === `#/components/schemas/${name}`);
      return typeName ? ts.factory.createTypeReferenceNode(typeName) : undefined;
    },
  });
  return COMMENT_HEADER + astToString(nodes);
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const openApiJson = `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`;
const generatedFiles = {
  '../openapi.json': openApiJson,
  '../../mobile/src/api/schema.generated.ts': await generateTypes(openApiJson),
};

for (const [relativePath, content] of Object.entries(generatedFiles)) {
  const filePath = fileURLToPath(new URL(relativePath, import.meta.url));
  if (!options.check) {
    await writeFile(filePath, content);
  } else if ((await readFile(filePath, 'utf8')) !== content) {
    console.error(`${filePath} is stale. Run: npm run generate:openapi --prefix apps/api`);
    process.exitCode = 1;
  }
}
