import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { StoredFile } from '../providers/storedFile';

/** As a `responseSchema`, sends 204. */
export const noContentSchema = z.void();

/** As a `responseSchema`, sends the file, which must never change under its URL. */
export const fileResponseSchema = z.custom<StoredFile>();

type RouteRequest<Params, Query, Headers, Body, IsPublic> = {
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
  userId: IsPublic extends true ? null : string;
  ipAddress: string;
};

type RouteDefinition<Params, Query, Headers, Body, Result, IsPublic> = {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/designs/:id`. */
  path: string;
  /** A route requires an access token unless this is `true`. */
  isPublic?: IsPublic;
  /** For a result that depends only on the URL and the catalog, and so is shared by all users. */
  isCached?: boolean;
  paramsSchema?: z.ZodObject & z.ZodType<Params>;
  querySchema?: z.ZodObject & z.ZodType<Query>;
  headersSchema?: z.ZodObject & z.ZodType<Headers>;
  bodySchema?: z.ZodType<Body>;
  /** Makes the body multipart, with the uploaded file in `body.file`. */
  maxUploadByteLength?: number;
  responseSchema: z.ZodType<Result>;
  handleRequest(
    request: RouteRequest<Params, Query, Headers, Body, IsPublic>,
    dependencies: Dependencies,
  ): Promise<NoInfer<Result>>;
};

export type Route = RouteDefinition<unknown, unknown, unknown, unknown, unknown, boolean>;

/** One definition validates the request, types `handleRequest` and feeds openapi.json. */
export function defineRoute<Params, Query, Headers, Body, Result, IsPublic extends boolean = false>(
  definition: RouteDefinition<Params, Query, Headers, Body, Result, IsPublic>,
): Route {
  return definition;
}
