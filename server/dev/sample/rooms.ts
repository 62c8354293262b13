import { createRoom } from '../../src/modules/membership/create-room.js';
import type { CreateRoomInput } from '../../src/modules/membership/schemas.js';
import type { Room } from '../../src/modules/rooms/schemas.js';
import { setRoomPreferences } from '../../src/modules/rooms/set-room-preferences.js';
import type { User } from '../../src/modules/users/schemas.js';
import type { SampleContext } from './context.js';
import type { SampleTeams, SampleUsers } from './people.js';

export type SampleRooms = Record<
  | 'design'
  | 'engineering'
  | 'general'
  | 'research'
  | 'random'
  | 'winterCampaign'
  | 'hiringPanel'
  | 'directWithJonas'
  | 'directWithAmara'
  | 'groupDirect'
  | 'springLaunch'
  | 'supportEscalations',
  Room
>;

export async function seedRooms(context: SampleContext, users: SampleUsers, teams: SampleTeams): Promise<SampleRooms> {
  const { maya, jonas, priya, tom, amara, lena, kenji, sofia } = users;
  const colleagues = [jonas, priya, tom, amara, lena, kenji, sofia];

  async function addRoom(creator: User, members: User[], input: CreateRoomInput): Promise<Room> {
    const { room } = await createRoom(context, creator, { ...input, memberIds: members.map((member) => member.id) });
    return room;
  }
  const addChannel = (name: string, topic: string, owner: User, members: User[]) =>
    addRoom(owner, members, { type: 'channel', name, topic });

  const rooms = {
    design: await addChannel('design', 'Spring launch', maya, colleagues),
    engineering: await addChannel('engineering', 'Releases, reviews and incidents', jonas, [maya, kenji, priya, tom]),
    general: await addChannel('general', 'News for the whole studio', maya, colleagues),
    research: await addChannel('research', 'Interview notes and what we learn from them', amara, [priya, sofia, tom]),
    random: await addChannel('random', 'Bikes, bread and everything else', kenji, [jonas, lena, sofia, tom]),
    winterCampaign: await addChannel('winter-campaign', 'Finished in December', maya, [lena, sofia]),
    hiringPanel: await addRoom(maya, [tom, amara], {
      type: 'group',
      name: 'Hiring panel',
      topic: 'Senior product designer',
    }),
    directWithJonas: await addRoom(maya, [jonas], { type: 'direct' }),
    directWithAmara: await addRoom(maya, [amara], { type: 'direct' }),
    groupDirect: await addRoom(jonas, [priya, tom], { type: 'direct' }),
    springLaunch: await addRoom(maya, [], {
      type: 'crossTeam',
      name: 'Spring launch',
      topic: 'Version 3.0, from press kit to release',
      teamIds: [teams.design.id, teams.engineering.id, teams.marketing.id],
    }),
    supportEscalations: await addRoom(tom, [maya], {
      type: 'crossTeam',
      name: 'Support escalations',
      topic: 'Cases that need an engineer',
      teamIds: [teams.support.id, teams.engineering.id],
    }),
  };
  await setRoomPreferences(context, maya, { roomId: rooms.general.id, muted: true });
  return rooms;
}
