import type { ReactNode } from 'react';

import { useRoomTitles } from '../../../components/automations/use-room-titles';
import { useUserNames } from '../../../components/use-user-names';
import { formatNames } from '../../../lib/format-names';
import { preventLineBreaks } from '../../../lib/prevent-line-breaks';
import { createStyles } from '../../../theme/create-styles';
import { radii } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import type { BotAction, BotTrigger } from '../../../types/bots';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow, type ListRowProps } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { ACTION_KINDS } from './action-kinds';
import { getValueLabel, splitTemplate } from './template-values';
import { describeCondition, TRIGGER_KINDS } from './trigger-kinds';

type RowProps = Omit<ListRowProps, 'title'>;

// Nested text has no padding on iOS or Android, so a no-break space widens its background.
const PADDING_SPACE = '\u00A0';

export function TriggerRow({ trigger, ...rowProps }: RowProps & { trigger: BotTrigger }): ReactNode {
  const styles = useStyles();
  const { label, icon, tone } = TRIGGER_KINDS[trigger.kind];
  const { text, literal } = describeCondition(trigger);
  const literalText = literal && (
    <Text variant="subhead" style={styles.literal}>
      {PADDING_SPACE}
      <Text variant="code" color="textSecondary">
        {literal}
      </Text>
      {PADDING_SPACE}
    </Text>
  );
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={label}
      subtitle={
        <>
          {text} {literalText}
        </>
      }
      {...rowProps}
    />
  );
}

export function ActionRow({ action, index, ...rowProps }: RowProps & { action: BotAction; index: number }): ReactNode {
  const { label, icon, tone } = ACTION_KINDS[action.kind];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={`${index + 1}. ${label}`}
      subtitle={<ActionSummary action={action} />}
      {...rowProps}
    />
  );
}

function ActionSummary({ action }: { action: BotAction }): ReactNode {
  const getRoomTitle = useRoomTitles();
  const getUserName = useUserNames();
  switch (action.kind) {
    case 'postMessage':
      return <TemplateText template={action.text || 'Write the message'} />;
    case 'routeToRoom':
      return action.roomId ? getRoomTitle(action.roomId) : 'Choose a room';
    case 'createTask':
      return <TemplateText template={action.title || 'Write the title'} />;
    case 'requestApproval':
      return formatNames(action.approverIds.map(getUserName), 'or') || 'Choose who approves';
    case 'runAgent':
      return <TemplateText template={action.prompt || 'Write the question'} />;
  }
}

function TemplateText({ template }: { template: string }): ReactNode {
  const styles = useStyles();
  return splitTemplate(template.replace(/\s+/g, ' ')).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text
        key={index}
        variant="label"
        color="primary"
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.value}
      >
        {preventLineBreaks(` ${getValueLabel(part)} `)}
      </Text>
    ),
  );
}

const useStyles = createStyles(({ colors }) => ({
  literal: { borderRadius: radii.code, backgroundColor: colors.surfaceMuted },
  value: { borderRadius: radii.code, backgroundColor: colors.primaryContainer },
}));
