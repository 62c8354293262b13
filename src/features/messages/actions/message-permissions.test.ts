import { buildMessage } from '../../../../test/fixtures/entities';
import { getMessagePermissions } from './message-permissions';

const DAY_MS = 24 * 60 * 60_000;
const member = { isMember: true, canWrite: true, canModerate: false };
const message = buildMessage({ senderId: 'sender' });
const sentAt = Date.parse(message.createdAt);

describe('getMessagePermissions', () => {
  it('lets the sender edit within 24 hours', () => {
    expect(getMessagePermissions(message, member, 'sender', sentAt + DAY_MS - 1).canEdit).toBe(true);
  });

  it('lets the sender delete but not edit after 24 hours', () => {
    const permissions = getMessagePermissions(message, member, 'sender', sentAt + DAY_MS);

    expect(permissions).toMatchObject({ canEdit: false, canDelete: true });
  });

  it("lets a member neither edit nor delete another's message", () => {
    expect(getMessagePermissions(message, member, 'reader', sentAt)).toMatchObject({
      canEdit: false,
      canDelete: false,
    });
  });

  it("lets an owner delete but not edit another's message", () => {
    const permissions = getMessagePermissions(message, { ...member, canModerate: true }, 'owner', sentAt);

    expect(permissions).toMatchObject({ canEdit: false, canDelete: true });
  });

  it('allows no change in an archived room', () => {
    const permissions = getMessagePermissions(message, { ...member, canWrite: false }, 'sender', sentAt);

    expect(permissions).toMatchObject({ canAnnotate: false, canEdit: false, canDelete: false });
  });
});
