import type { Config } from '../../config.js';

export function createInvitationUrl(config: Config, code: string): string {
  return `${config.publicUrl}/links/invitation#${new URLSearchParams({ code })}`;
}

export function createMagicLinkUrl(config: Config, email: string, code: string): string {
  return `${config.publicUrl}/links/sign-in#${new URLSearchParams({ email, code })}`;
}

export function createMessageUrl(config: Config, messageId: string): string {
  return `${config.publicUrl}/links/messages/${messageId}`;
}
