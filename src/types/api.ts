import type { components, paths } from './api.generated';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The route templates that accept `Method`. */
export type Route<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Content } } ? Content : undefined;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method] extends {
  requestBody?: infer Body;
}
  ? JsonContent<Body>
  : undefined;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** A route's `path` and `query` parameters. */
export type RequestParameters<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method] extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
