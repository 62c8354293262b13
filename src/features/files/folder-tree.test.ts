import { getFolderPath, listMoveTargets } from './folder-tree';

const buildFolder = (id: string, parentId: string | null) => ({ id, parentId, name: id, roomId: 'room', fileCount: 0 });
const brand = buildFolder('brand', 'launch');
const launch = buildFolder('launch', null);
const legal = buildFolder('legal', null);
const folders = [brand, launch, legal];

it('returns the path from the top level to a folder', () => {
  expect(getFolderPath(folders, brand.id)).toEqual([launch, brand]);
});

it('lists move targets with each folder before its subfolders', () => {
  expect(listMoveTargets(folders)).toEqual([launch, brand, legal]);
});

it('leaves a moved folder and its subfolders out of the targets', () => {
  expect(listMoveTargets(folders, launch.id)).toEqual([legal]);
});
