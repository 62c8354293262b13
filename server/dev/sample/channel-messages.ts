import type { Message } from '../../src/modules/messages/schemas.js';
import type { User } from '../../src/modules/users/schemas.js';
import type { SampleConversation } from './conversation.js';
import type { SampleFiles } from './files.js';
import type { SampleUsers } from './people.js';

export type DesignMessages = Record<
  'reviewSchedule' | 'onboardingReview' | 'welcomeTextReply' | 'iconRequest',
  Message
>;

/** Returns the last reply. */
async function seedOnboardingThread(
  conversation: SampleConversation,
  users: SampleUsers,
  parent: Message,
): Promise<Message> {
  const { maya, jonas, priya, tom, amara } = users;
  const sendReply = (sender: User, text: string) => conversation.sendText(sender, text, parent);

  await sendReply(priya, 'Five steps feels long. Could the profile photo wait until later?');
  await sendReply(amara, 'In the interviews, four of six people skipped the product tour.');
  await sendReply(jonas, 'Without the photo and the tour we are down to three steps.');
  await sendReply(maya, "Let's do that: three steps, and no tour.");
  await sendReply(priya, "I'll remove the product tour today.");
  await sendReply(tom, 'Do we still ask for notifications on first launch?');
  await sendReply(amara, "I'd ask after the first message, once people know why it matters.");
  await sendReply(jonas, 'Either is easy to build. We can decide at the review.');
  await sendReply(priya, 'The welcome text still mentions the tour, by the way.');
  const lastReply = await sendReply(tom, "Agreed. I'll rewrite the welcome text by Thursday.");
  await conversation.addReactions(lastReply, '👍', [priya, jonas]);
  return lastReply;
}

export async function seedDesignMessages(
  conversation: SampleConversation,
  users: SampleUsers,
  files: SampleFiles,
  requestApproval: (request: Message) => Promise<void>,
): Promise<DesignMessages> {
  const { maya, jonas, priya, tom, amara, lena } = users;

  conversation.setDaysAgo(6, 9, 20);
  const reviewSchedule = await conversation.sendText(
    maya,
    'Until the launch, design review is **Thursdays at 14:00**. Bring work in progress, however rough.',
  );
  await conversation.addReactions(reviewSchedule, '👍', [priya, amara, jonas, tom]);
  conversation.setDaysAgo(4, 11, 5);
  const iconOptions = await conversation.sendText(amara, 'Outline or filled icons for the new navigation?');
  await conversation.sendText(
    priya,
    'I tried the high-contrast icons and they read better at small sizes.',
    iconOptions,
  );
  await conversation.sendText(maya, 'Outline, then, with the heavier stroke.', iconOptions);
  conversation.setDaysAgo(2, 15, 40);
  await conversation.sendText(lena, 'The brand guide has moved to https://brand.fernhill.example/guide');
  await conversation.sendText(
    amara,
    '> I just want to get to my team quickly\n\nThat was the theme of all six interviews.',
  );

  conversation.setMinutesAgo(99);
  await conversation.sendText(
    tom,
    'Two things before the review:\n- the empty state needs a picture\n- the contrast on *Save* is low',
  );
  await conversation.sendFile(priya, 'How about this one?', files.emptyState);
  conversation.setMinutesAgo(45);
  const onboardingReview = await conversation.sendFile(
    jonas,
    'The **onboarding flow** is ready for review.',
    files.onboarding,
  );
  await conversation.addReactions(onboardingReview, '👍', [maya, priya, tom]);
  await conversation.addReactions(onboardingReview, '🎉', [lena]);
  const welcomeTextReply = await seedOnboardingThread(conversation, users, onboardingReview);
  await conversation.markReadForAllMembers();
  await conversation.sendText(maya, 'Looks great. Merging `tokens-v2` now.');
  conversation.setMinutesAgo(11);
  await requestApproval(await conversation.sendText(tom, '/purchase Icon set licence, €240'));
  conversation.setMinutesAgo(3);
  const iconRequest = await conversation.sendText(priya, '@maya can you check the icons before noon?');

  return { reviewSchedule, onboardingReview, welcomeTextReply, iconRequest };
}

export async function seedEngineeringMessages(conversation: SampleConversation, users: SampleUsers): Promise<void> {
  const { maya, jonas, priya, tom, kenji } = users;

  conversation.setDaysAgo(5, 10, 12);
  const slowExport = await conversation.sendText(
    kenji,
    'The invoice export takes 40 seconds for our largest customer.',
  );
  await conversation.sendText(
    jonas,
    'It scans the whole table. Try:\n```\nCREATE INDEX CONCURRENTLY invoices_customer_index ON invoices (customer_id, issued_at);\n```',
    slowExport,
  );
  await conversation.sendText(kenji, 'Down to 300 ms. Thank you!', slowExport);
  conversation.setDaysAgo(3, 16, 30);
  await conversation.sendText(
    jonas,
    'Plan for 2.14:\n1. Freeze tomorrow at noon\n2. One day on staging\n3. Release in the morning',
  );
  await conversation.sendText(maya, 'Works for design. The new tokens can wait for 2.15.');
  await conversation.markReadForAllMembers();

  conversation.setDaysAgo(1, 14, 8);
  await conversation.sendText(kenji, '2.14 is on staging. Please try sign-in and checkout.');
  await conversation.sendText(priya, 'Checkout is fine, but the date picker is cut off on small phones.');
  await conversation.sendText(kenji, 'Good catch. It had a fixed `height`; the fix is in review.');
  await conversation.sendText(tom, 'Is the double-charge fix in this one? Two customers are waiting.');
  await conversation.sendText(jonas, 'Yes, it is.');
  conversation.setMinutesAgo(29);
  const release = await conversation.sendText(kenji, 'Release 2.14 is live 🚀');
  await conversation.addReactions(release, '🎉', [jonas, priya, tom]);
}

export async function seedGeneralMessages(conversation: SampleConversation, users: SampleUsers): Promise<void> {
  const { maya, jonas, priya, tom, amara, lena, sofia } = users;

  conversation.setDaysAgo(6, 8, 45);
  const welcome = await conversation.sendText(maya, '@all Noor Haddad joins us next week as our first data analyst.');
  await conversation.addReactions(welcome, '🎉', [jonas, priya, tom, amara, lena]);
  conversation.setDaysAgo(4, 12, 10);
  await conversation.sendText(sofia, 'The lift is being serviced tomorrow morning, so leave time for the stairs.');
  await conversation.sendText(lena, 'Team lunch on Friday: ramen or the Lebanese place?');
  await conversation.markReadForAllMembers();
}

export async function seedResearchMessages(
  conversation: SampleConversation,
  { amara, sofia }: SampleUsers,
): Promise<void> {
  conversation.setDaysAgo(3, 13, 25);
  await conversation.sendText(amara, 'Six interviews done. Nobody found the export button without help.');
  await conversation.sendText(sofia, "That matches support: it's our second most common question.");
}

export async function seedRandomMessages(
  conversation: SampleConversation,
  { jonas, kenji }: SampleUsers,
): Promise<void> {
  conversation.setDaysAgo(2, 8, 55);
  await conversation.sendText(kenji, 'There is sourdough in the kitchen. Third attempt, and the first edible one 🍞');
  await conversation.sendText(jonas, 'There *was* sourdough in the kitchen.');
}
