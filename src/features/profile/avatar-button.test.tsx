import { screen } from '@testing-library/react-native';

import { readSampleAsset } from '../../../test/fixtures/files';
import { createUser } from '../../../test/fixtures/users';
import { createLocalFile } from '../../../test/jest/fake-file-services';
import { pickFiles } from '../../../test/jest/file-interactions';
import { pressButton } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

async function pickAvatar(content: string | Buffer) {
  const ada = await createUser(server, 'Ada Byron');
  const app = await renderApp({ user: ada, route: '/profile' });
  await pickFiles(app, 'Change profile photo', [createLocalFile('me.png', content)], 'Choose a photo');
  return ada;
}

it('removes a photo that was uploaded', async () => {
  const ada = await pickAvatar(readSampleAsset('palette.png'));
  await screen.findByText('Photo updated');

  await pressButton('Change profile photo');
  await pressButton('Remove photo');

  await screen.findByText('Photo removed');
  expect(await ada.api.get('/me')).toMatchObject({ avatarFileId: null });
});

it('explains why a file that is no image was refused', async () => {
  await pickAvatar('not an image');

  expect(await screen.findByText("That photo can't be used. Try a JPEG or PNG.")).toBeOnTheScreen();
});
