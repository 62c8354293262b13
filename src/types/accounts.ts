import type { ResponseBody } from './api';

export type Health = ResponseBody<'get', '/health'>;
export type SignInResult = ResponseBody<'post', '/auth/login'>;
export type InvitationPreview = ResponseBody<'post', '/auth/invitations/preview'>;
