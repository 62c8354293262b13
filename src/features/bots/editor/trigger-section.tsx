import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useRoomTitles } from '../../../components/automations/use-room-titles';
import { formatCount } from '../../../lib/format-count';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { TriggerRow } from '../definition/definition-rows';
import type { BotFormApi } from './bot-form-schema';
import { useFormErrors } from './form-errors';
import { showRoomsEditor } from './rooms-editor';
import { RowMessage } from './row-message';
import { showTriggerEditor } from './trigger-editor';

export function TriggerSection({ form }: { form: BotFormApi }): ReactNode {
  const [trigger, roomIds] = useWatch({ control: form.control, name: ['trigger', 'roomIds'] });
  const getError = useFormErrors(form);
  const getRoomTitle = useRoomTitles();

  return (
    <ListSection title="When">
      <TriggerRow trigger={trigger} chevron onPress={() => showTriggerEditor(form)}>
        <RowMessage error={getError('trigger')} />
      </TriggerRow>
      <ListRow
        leading={<IconTile icon={MessagesSquare} tone="neutral" />}
        title={roomIds.length > 0 ? `In ${formatCount(roomIds.length, 'room')}` : 'Choose rooms'}
        subtitle={roomIds.map(getRoomTitle).sort().join(', ') || 'Where should it work?'}
        chevron
        onPress={() => showRoomsEditor(form)}
      />
    </ListSection>
  );
}
