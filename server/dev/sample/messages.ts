import { updateRoom } from '../../src/modules/membership/update-room.js';
import { pinMessage } from '../../src/modules/messages/pins.js';
import { saveMessage } from '../../src/modules/messages/saved-messages.js';
import type { Room } from '../../src/modules/rooms/schemas.js';
import { seedPurchaseApproval } from './bots.js';
import {
  seedDesignMessages,
  seedEngineeringMessages,
  seedGeneralMessages,
  seedRandomMessages,
  seedResearchMessages,
  type DesignMessages,
} from './channel-messages.js';
import type { SampleContext } from './context.js';
import { SampleConversation } from './conversation.js';
import { seedFiles } from './files.js';
import type { SampleUsers } from './people.js';
import {
  seedAmaraMessages,
  seedEscalationMessages,
  seedGroupDirectMessages,
  seedHiringMessages,
  seedJonasMessages,
  seedLaunchMessages,
} from './private-messages.js';
import type { SampleRooms } from './rooms.js';

/** Writes the week before `seedTime`. Returns the messages that other sample data can refer to. */
export async function seedMessages(
  context: SampleContext,
  users: SampleUsers,
  rooms: SampleRooms,
  seedTime: Date,
): Promise<DesignMessages> {
  const openConversation = (room: Room) => new SampleConversation(context, room, seedTime);

  const winterCampaign = openConversation(rooms.winterCampaign);
  winterCampaign.setDaysAgo(20, 15, 0);
  await winterCampaign.sendText(users.lena, 'Final count: 1,240 sign-ups. Thank you, everyone!');
  await winterCampaign.markReadForAllMembers();
  await updateRoom(context, users.maya, { roomId: rooms.winterCampaign.id, archived: true });

  await seedGeneralMessages(openConversation(rooms.general), users);
  await seedEngineeringMessages(openConversation(rooms.engineering), users);
  await seedResearchMessages(openConversation(rooms.research), users);
  await seedRandomMessages(openConversation(rooms.random), users);
  await seedHiringMessages(openConversation(rooms.hiringPanel), users);
  await seedJonasMessages(openConversation(rooms.directWithJonas), users);
  await seedAmaraMessages(openConversation(rooms.directWithAmara), users);
  await seedGroupDirectMessages(openConversation(rooms.groupDirect), users);
  await seedLaunchMessages(openConversation(rooms.springLaunch), users);
  await seedEscalationMessages(openConversation(rooms.supportEscalations), users);

  const files = await seedFiles(context, users, rooms, seedTime);
  const designMessages = await seedDesignMessages(openConversation(rooms.design), users, files, (request) =>
    seedPurchaseApproval(context, users, request),
  );
  await pinMessage(context, users.maya, designMessages.reviewSchedule.id);
  await saveMessage(context, users.maya, designMessages.onboardingReview.id);
  return designMessages;
}
