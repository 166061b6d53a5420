import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { listFields, OPERATIONS, replaceField } from '../../test/malformedInput/fields';
import { encodeRequest, sendRequest } from '../../test/malformedInput/httpRequests';
import { listTransportFaults } from '../../test/malformedInput/transportFaults';
import { createRequestBuilders } from '../../test/malformedInput/validRequests';
import {
  listEdgeCaseValues,
  listInvalidValues,
  EDGE_CASE_TEXTS,
  sampleItems,
  SCALE,
} from '../../test/malformedInput/values';
import { loadPartialCatalog } from '../../test/partialCatalog';
import { populateAccount, PREMIUM_TEMPLATE } from '../../test/populatedAccount';
import { createTestContext } from '../../test/testContext';
import { apiErrorSchema } from '../schemas/errors';
import { routes } from '.';
import { ERROR_STATUSES } from '../errors';
import { fileResponseSchema } from './defineRoute';

const TIMEOUT_MS = 60_000 * SCALE;

const catalog = loadPartialCatalog(['en'], ['4:5']);
const premiumTemplate = catalog.listTemplates().find(({ tier }) => tier === 'premium');
const templates = catalog
  .listTemplates()
  .map((template) =>
    template === premiumTemplate ? { ...template, id: PREMIUM_TEMPLATE.id } : template,
  );
const context = await createTestContext({ ...catalog, listTemplates: () => templates });
const { config, server, dependencies, anonymousClient, signIn } = context;
// A rate limit would refuse a request before its values are used.
for (const name of Object.keys(config).filter((key) => key.endsWith('_PER_HOUR'))) {
  config[name] = 1_000_000;
}
const account = await populateAccount(dependencies, await signIn());
const requestBuilders = await createRequestBuilders(context, account);

const CASES = OPERATIONS.flatMap((operation) =>
  (requestBuilders[operation.operationId] ?? [() => ({})]).map((buildInput, index) => ({
    name: `${operation.method.toUpperCase()} ${operation.path} (request ${index + 1})`,
    operation,
    responseSchema: routes.find((route) => route.operationId === operation.operationId)
      .responseSchema,
    buildRequest: async () => ({
      accessToken: account.accessToken,
      query: {},
      headers: {},
      ...(await buildInput()),
    }),
  })),
).map((testCase) => [testCase.name, testCase]);

/** True for a success that matches `responseSchema`, and for a 4xx error in the documented shape. */
function isDocumentedResponse({ status, body }, responseSchema) {
  if (status < 400) {
    return responseSchema.safeParse(body).success;
  }
  return status < 500 && ERROR_STATUSES[apiErrorSchema.safeParse(body).data?.error.code] === status;
}

/** Returns faults that each replace one field of `request`, at any depth. */
function listFieldFaults({ name, operation }, request) {
  return listFields(operation.schema, request)
    .filter(({ path }) => path.length > 1 || path[0] === 'body')
    .flatMap((field) => {
      const seedName = `${name} ${field.path}`;
      const [edgeCaseValues, invalidValues] = [listEdgeCaseValues(field), listInvalidValues(field)];
      // Most fields are in documents, and edgeCaseDocuments.test.ts changes them too.
      const values = field.path.includes('layersJson')
        ? sampleItems([...edgeCaseValues, ...invalidValues], SCALE, seedName)
        : [
            ...sampleItems(edgeCaseValues, 5 * SCALE, seedName),
            ...sampleItems(invalidValues, SCALE, seedName),
          ];
      return values.map((value) => [
        `${field.path.join('.')} = ${inspect(value, { maxStringLength: 80 })}`,
        (validRequest) => encodeRequest(operation, replaceField(validRequest, field.path, value)),
      ]);
    });
}

async function listUndocumentedResponses({ responseSchema, buildRequest }, faults) {
  const failures = [];
  let request;
  for (const [description, encodeWithFault] of faults) {
    request ??= await buildRequest();
    const response = await sendRequest(server, encodeWithFault(request));
    if (!isDocumentedResponse(response, responseSchema)) {
      failures.push(`${response.status} for ${description}`);
    }
    if (response.status < 400) {
      // A success has used up the request's code, token or id.
      request = undefined;
    }
  }
  return failures;
}

test.each(CASES)(
  '%s gives a documented response when one field is malformed',
  async (_name, testCase) => {
    const faults = listFieldFaults(testCase, await testCase.buildRequest());

    expect(await listUndocumentedResponses(testCase, faults)).toEqual([]);
  },
  TIMEOUT_MS,
);

test.each(CASES)(
  '%s gives a documented response when its encoding or a header is malformed',
  async (_name, testCase) => {
    const { operation, responseSchema } = testCase;
    const faults = listTransportFaults(operation, responseSchema === fileResponseSchema).map(
      ([description, applyFault]) => [
        description,
        (request) => applyFault(encodeRequest(operation, request)),
      ],
    );

    expect(await listUndocumentedResponses(testCase, faults)).toEqual([]);
  },
);

// These come last, so that they also read whatever the malformed requests stored.
test.each(CASES)(
  '%s succeeds unchanged',
  async (_name, { operation, responseSchema, buildRequest }) => {
    const { status, body } = await sendRequest(
      server,
      encodeRequest(operation, await buildRequest()),
    );

    expect(status, body?.error?.message).toBeLessThan(300);
    expect(responseSchema.safeParse(body).error).toBeUndefined();
  },
);

test('no request has changed Object.prototype', () => {
  expect({}.isPolluted).toBeUndefined();
});

test.each(['recipient', 'code'])('the deletion page refuses a malformed %s', async (field) => {
  for (const text of EDGE_CASE_TEXTS) {
    const form = new URLSearchParams({
      recipient: account.user.phone,
      code: '123456',
      [field]: text,
    });

    await anonymousClient.post('/delete-account').send(String(form)).expect(422);
  }
});
