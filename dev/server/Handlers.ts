import type { paths } from '@/lib/api/schema';

import type { Store } from './store';

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

type RequestBody<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? Content extends { 'application/json': infer Body }
    ? Body
    : { photo: ArrayBuffer | null }
  : undefined;

type ResponseBody<Operation> = Operation extends { responses: { 200: { content: infer Content } } }
  ? Content extends { 'application/json': infer Body }
    ? Body
    : ArrayBuffer
  : void;

type Handler<Operation> = Operation extends { parameters: { path?: infer Path; query?: infer Query } }
  ? (request: {
      store: Store;
      secret: string;
      path: Path;
      query: Query;
      body: RequestBody<Operation>;
    }) => ResponseBody<Operation>
  : never;

type PathHandlers<Path extends keyof paths> = {
  [Verb in Method as paths[Path][Verb] extends undefined ? never : Verb]: Handler<paths[Path][Verb]>;
};

/** One handler for each HTTP operation of the OpenAPI document, by path and method. */
export type Handlers = {
  [Path in Exclude<keyof paths, '/groups/{id}/events'>]: PathHandlers<Path>;
};
