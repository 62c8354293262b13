import type { ResponseBody, Schemas } from './api';

export type Message = Schemas['Message'];
/** Messages newest first. `nextCursor` leads to older ones and `previousCursor` to newer ones. */
export type MessagePage = ResponseBody<'get', '/rooms/{id}/messages'>;
