import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import packageJson from '../../package.json';
import { apiErrorSchema } from '../schemas/errors';
import { fileResponseSchema, noContentSchema, type Route } from './defineRoute';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

function describeSuccess({ responseSchema }: Route): RouteConfig['responses'] {
  if (responseSchema === noContentSchema) {
    return { 204: { description: 'Success' } };
  }
  if (responseSchema === fileResponseSchema) {
    const schema = { type: 'string', format: 'binary' } as const;
    return { 200: { description: 'The file', content: { '*/*': { schema } } } };
  }
  return {
    200: { description: 'Success', content: { 'application/json': { schema: responseSchema } } },
  };
}

function describeRoute(route: Route): RouteConfig {
  const bodyType = route.maxUploadByteLength ? 'multipart/form-data' : 'application/json';
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    security: route.isPublic ? [] : [{ bearerAuth: [] }],
    request: {
      params: route.paramsSchema,
      query: route.querySchema,
      headers: route.headersSchema,
      body: route.bodySchema && {
        required: true,
        content: { [bodyType]: { schema: route.bodySchema } },
      },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Failure',
        content: { 'application/json': { schema: apiErrorSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Toran API', version: packageJson.version },
  });
}
