import { createRemoteSource } from './file-sources';

it("keeps the server's sub-path in a file's address", () => {
  const { uri } = createRemoteSource({ serverUrl: 'https://work.test/Crew', token: 'token' }, '/files/1/download');

  expect(uri).toBe('https://work.test/Crew/files/1/download');
});
