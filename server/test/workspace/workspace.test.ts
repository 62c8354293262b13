import { describe, expect, it, onTestFinished } from 'vitest';

import { initializeWorkspace } from '../../src/modules/workspace/initialize-workspace.js';
import { startTestServer, useTestServer } from '../support/server.js';
import { createAdmin } from '../support/users.js';

const server = useTestServer();

describe('GET /health', () => {
  it('requires setup until an admin exists', async () => {
    expect((await server.anonymous.get('/health')).json().setupRequired).toBe(true);
  });

  it('identifies the workspace to a caller without a token', async () => {
    const admin = await createAdmin(server);
    await admin.patch('/workspace', { name: 'Fernhill Studio' });

    expect((await server.anonymous.get('/health')).json()).toEqual({
      name: 'Fernhill Studio',
      version: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      apiVersion: 1,
      signInMethods: ['password', 'magicLink'],
      setupRequired: false,
    });
  });

  it('offers only passwords when mail is not configured', async () => {
    const serverWithoutMail = await startTestServer({ overrides: { mailer: null } });
    onTestFinished(serverWithoutMail.stop);

    expect((await serverWithoutMail.anonymous.get('/health')).json().signInMethods).toEqual(['password']);
  });
});

describe('/workspace', () => {
  it('starts with unlimited retention, no push previews and a 100 MB upload limit', async () => {
    const admin = await createAdmin(server);

    expect((await admin.get('/workspace')).json()).toMatchObject({
      retentionDefaults: { channel: null, group: null, direct: null, crossTeam: null },
      pushPreviews: false,
      maxUploadBytes: 104_857_600,
    });
  });

  it('keeps the retention of room types that an update omits', async () => {
    const admin = await createAdmin(server);
    await admin.patch('/workspace', { retentionDefaults: { channel: 90, direct: 30 } });

    const response = await admin.patch('/workspace', { retentionDefaults: { direct: null } });

    expect(response.json().retentionDefaults).toEqual({ channel: 90, group: null, direct: null, crossTeam: null });
  });

  it.each([
    { body: { maxUploadBytes: 104_857_601 }, field: 'maxUploadBytes' },
    { body: { retentionDefaults: { channel: 0 } }, field: 'retentionDefaults.channel' },
    { body: { name: '  ' }, field: 'name' },
  ])('names $field when its value is out of range', async ({ body, field }) => {
    const admin = await createAdmin(server);

    expect((await admin.patch('/workspace', body)).json()).toMatchObject({ status: 400, errors: [{ field }] });
  });
});

describe('initializeWorkspace', () => {
  it('refuses an ENCRYPTION_KEY other than that of the first start', async () => {
    const config = { ...server.context.config, encryptionKey: Buffer.alloc(32, 'other') };

    await expect(initializeWorkspace({ ...server.context, config })).rejects.toThrow('ENCRYPTION_KEY is not the key');
  });
});
