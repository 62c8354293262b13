import { createReadStream } from 'node:fs';

import { addMilliseconds, HOUR_MS } from '../../src/lib/clock.js';
import type { FileEntry, UploadFields } from '../../src/modules/files/schemas.js';
import { uploadFile } from '../../src/modules/files/upload-file.js';
import { createFolder } from '../../src/modules/files/write-folders.js';
import type { User } from '../../src/modules/users/schemas.js';
import type { SampleContext } from './context.js';
import type { SampleUsers } from './people.js';
import type { SampleRooms } from './rooms.js';

/** The files that sample messages attach. */
export type SampleFiles = Record<'onboarding' | 'emptyState', FileEntry>;

export async function seedFiles(
  context: SampleContext,
  { maya, jonas, priya, tom, amara, lena }: SampleUsers,
  rooms: SampleRooms,
  seedTime: Date,
): Promise<SampleFiles> {
  const roomId = rooms.design.id;

  async function uploadAsset(hoursAgo: number, uploader: User, assetName: string, fields: Partial<UploadFields>) {
    context.clock.setTime(addMilliseconds(seedTime, -hoursAgo * HOUR_MS));
    const content = createReadStream(new URL(`assets/${assetName}`, import.meta.url));
    return (await uploadFile(context, uploader, { roomId, name: assetName, content, ...fields })).file;
  }

  const launch = await createFolder(context, maya, { roomId, name: 'Launch' });
  const brand = await createFolder(context, lena, { roomId, name: 'Brand', parentId: launch.id });
  const research = await createFolder(context, amara, { roomId, name: 'Research', parentId: launch.id });
  const onboardingFields = { folderId: launch.id, name: 'onboarding.pdf' };

  await uploadAsset(170, lena, 'palette.png', { folderId: brand.id });
  await uploadAsset(165, maya, 'agency-contract.pdf', { folderId: launch.id, access: 'owners' });
  await uploadAsset(140, tom, 'timeline.xlsx', { folderId: launch.id });
  await uploadAsset(118, jonas, 'onboarding-v1.pdf', onboardingFields);
  await uploadAsset(94, tom, 'timeline.xlsx', { folderId: launch.id });
  await uploadAsset(70, priya, 'onboarding-v2.pdf', onboardingFields);
  await uploadAsset(46, amara, 'interview-notes.txt', { folderId: research.id });
  await uploadAsset(22, priya, 'hero-banner.png', { folderId: launch.id });
  await uploadAsset(20, jonas, 'walkthrough.mp4', {});
  await uploadAsset(3, tom, 'scorecards.csv', { roomId: rooms.hiringPanel.id });
  return {
    emptyState: await uploadAsset(2, priya, 'empty-state.png', { purpose: 'attachment' }),
    onboarding: await uploadAsset(1, jonas, 'onboarding-v3.pdf', onboardingFields),
  };
}
