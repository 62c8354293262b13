import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { Tone } from '../../theme/tones';
import type { AutomationKind } from '../../types/automations';
import type { Room } from '../../types/rooms';
import type { User } from '../../types/users';
import type { SheetAction } from '../../ui/action-sheet';
import type { QuerySnapshot } from '../query-state';
import { getRoomPermissions } from '../room-permissions';

export interface RoomAutomation {
  id: string;
  name: string;
  /** One line on what it does. */
  description: string;
  /** False for one that the user could add to the room. */
  isAttached: boolean;
  /** A state other than the normal one, such as "Paused". */
  badge?: { label: string; tone: Tone };
  /** What it does with the room's content. Members can read this, and an owner does before adding it. */
  details?: ReactNode;
  /** Listed in its sheet, above "Remove from room". */
  actions?: (SheetAction | false)[];
}

/** One kind of automation, as a feature supplies it to Room Settings. */
export interface AutomationSource {
  kind: AutomationKind;
  /** The kind's name in the user's words, such as "Bot". */
  label: string;
  icon: LucideIcon;
  tone: Tone;
  query: QuerySnapshot<unknown>;
  automations: RoomAutomation[];
  setAttached(automationId: string, isAttached: boolean): Promise<unknown>;
}

/** Returns whether to offer `user` adding and removing automations of `kind`. The server enforces the same rule. */
export function canManageAutomations(room: Room, user: User | undefined, kind: AutomationKind): boolean {
  if (room.type === 'direct') return kind === 'agent';
  return getRoomPermissions(room).canEdit || (room.type === 'channel' && !room.archived && user?.role === 'admin');
}
