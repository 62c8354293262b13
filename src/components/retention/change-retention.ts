import { formatCount } from '../../lib/format-count';
import type { RetentionDays, RetentionPreview } from '../../types/retention';
import { showConfirmDialog } from '../../ui/confirm-dialog';
import { showOptionSheet, type SheetOption } from '../../ui/option-sheet';
import { showPromptDialog } from '../../ui/prompt-dialog';
import { runAction } from '../run-action';
import { formatRetentionDays, retentionDaysTextSchema } from './retention-days';

const PRESET_DAYS: RetentionDays[] = [null, 365, 90, 30, 7, 1];

type OptionValue = RetentionDays | 'default' | 'custom';

interface RetentionSetting {
  /** The period in effect, whether it is inherited or not. */
  retentionDays: RetentionDays;
  inheritsRetention: boolean;
}

interface RetentionChange {
  title: string;
  currentSetting: RetentionSetting;
  /** The workspace's default, which only a room can follow. */
  defaultDays?: RetentionDays;
  previewRetention(retentionDays: number): Promise<RetentionPreview>;
  saveSetting(setting: RetentionSetting): Promise<void>;
}

function createOptions(defaultDays?: RetentionDays, customDays?: RetentionDays): SheetOption<OptionValue>[] {
  const options: SheetOption<OptionValue>[] = [
    ...PRESET_DAYS.map((value) => ({ value, label: formatRetentionDays(value) })),
    { value: 'custom', label: 'Custom', description: customDays ? formatRetentionDays(customDays) : undefined },
  ];
  if (defaultDays === undefined) return options;
  return [{ value: 'default', label: 'Workspace default', description: formatRetentionDays(defaultDays) }, ...options];
}

async function promptForDays(initialDays?: RetentionDays): Promise<number | undefined> {
  const text = await showPromptDialog({
    title: 'Custom period',
    confirmLabel: 'Continue',
    field: { label: 'Number of days', keyboardType: 'number-pad' },
    initialValue: initialDays?.toString(),
    schema: retentionDaysTextSchema,
  });
  return text === undefined ? undefined : Number(text);
}

async function pickSetting({
  title,
  currentSetting,
  defaultDays,
}: RetentionChange): Promise<RetentionSetting | undefined> {
  const { retentionDays: currentDays, inheritsRetention } = currentSetting;
  const customDays = inheritsRetention || PRESET_DAYS.includes(currentDays) ? undefined : currentDays;
  const ownValue = customDays ? 'custom' : currentDays;
  const value = await showOptionSheet<OptionValue>({
    title,
    options: createOptions(defaultDays, customDays),
    selectedValue: inheritsRetention ? 'default' : ownValue,
    footer: 'Older messages and their attachments are deleted every night. Tasks and the Files tab stay.',
  });
  if (value === 'default') return { retentionDays: defaultDays ?? null, inheritsRetention: true };

  const retentionDays = value === 'custom' ? await promptForDays(customDays) : value;
  return retentionDays === undefined ? undefined : { retentionDays, inheritsRetention: false };
}

function confirmShortening(retentionDays: number, { messageCount }: RetentionPreview): Promise<boolean> {
  const period = formatRetentionDays(retentionDays);
  return showConfirmDialog({
    title: `Shorten to ${period}?`,
    message:
      messageCount > 0
        ? `${formatCount(messageCount, 'message')} will be deleted for everyone at the next cleanup. This can't be undone.`
        : `No messages are that old yet. Each one will be deleted for everyone after ${period}.`,
    confirmLabel: 'Shorten',
    destructive: true,
  });
}

/** Lets the user pick a retention period and saves it. A shorter one first says how many messages it deletes. */
export async function changeRetention(change: RetentionChange): Promise<void> {
  const { currentSetting, previewRetention, saveSetting } = change;
  const setting = await pickSetting(change);
  if (!setting) return;
  const { retentionDays, inheritsRetention } = setting;
  if (retentionDays === currentSetting.retentionDays && inheritsRetention === currentSetting.inheritsRetention) return;

  await runAction(async () => {
    const isShorter = retentionDays !== null && retentionDays < (currentSetting.retentionDays ?? Infinity);
    if (isShorter && !(await confirmShortening(retentionDays, await previewRetention(retentionDays)))) return;
    await saveSetting(setting);
  });
}
