import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { formatCount } from '../../../lib/format-count';
import type { ActionOfKind } from '../../../types/bots';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showOptionSheet } from '../../../ui/option-sheet';
import { SwitchRow } from '../../../ui/switch';
import type { ActionFieldProps } from './action-field-props';
import { TemplateField } from './template-field';
import { UserPickerRow } from './user-picker-row';

type Escalation = NonNullable<ActionOfKind<'requestApproval'>['escalation']>;

const DEFAULT_ESCALATION: Escalation = { afterMinutes: 60, approverIds: [] };
const DELAY_OPTIONS = [5, 15, 30, 60, 240, 1440, 2880].map((value) => ({ value, label: formatDelay(value) }));

function formatDelay(minutes: number): string {
  return minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute');
}

export function ApprovalFields({
  action,
  precedingSteps,
  getError,
  onChange,
}: ActionFieldProps<'requestApproval'>): ReactNode {
  const setEscalation = (escalation?: Escalation) => onChange({ ...action, escalation });
  return (
    <>
      <TemplateField
        label="Request"
        template={action.text}
        precedingSteps={precedingSteps}
        error={getError('text')}
        onChangeTemplate={(text) => onChange({ ...action, text })}
      />
      <ListSection footer="The first decision counts, and no one approves their own request. It expires after 3 days.">
        <UserPickerRow
          title="Approvers"
          userIds={action.approverIds}
          error={getError('approverIds')}
          onChange={(approverIds) => onChange({ ...action, approverIds })}
        />
        <SwitchRow
          icon={Siren}
          title="Escalate if no one decides"
          value={action.escalation !== undefined}
          onValueChange={(isEnabled) => setEscalation(isEnabled ? DEFAULT_ESCALATION : undefined)}
        />
        {action.escalation && (
          <EscalationRows escalation={action.escalation} error={getError('escalation')} onChange={setEscalation} />
        )}
      </ListSection>
    </>
  );
}

interface EscalationRowsProps {
  escalation: Escalation;
  error?: string;
  onChange: (escalation: Escalation) => void;
}

function EscalationRows({
  escalation: { afterMinutes, approverIds },
  error,
  onChange,
}: EscalationRowsProps): ReactNode {
  async function pickDelay(): Promise<void> {
    const minutes = await showOptionSheet({
      title: 'Escalate after',
      options: DELAY_OPTIONS,
      selectedValue: afterMinutes,
    });
    if (minutes) onChange({ afterMinutes: minutes, approverIds });
  }

  return (
    <>
      <ListRow icon={Timer} title="After" value={formatDelay(afterMinutes)} chevron onPress={pickDelay} />
      <UserPickerRow
        title="Escalate to"
        userIds={approverIds}
        error={error}
        onChange={(userIds) => onChange({ afterMinutes, approverIds: userIds })}
      />
    </>
  );
}
