import type { ActionOfKind, BotAction, BotDefinition } from '../../../types/bots';

export interface ActionFieldProps<Kind = BotAction['kind']> {
  action: ActionOfKind<Kind>;
  /** The trigger and the earlier actions, which determine the values that this one can use. */
  precedingSteps: BotDefinition;
  getError: (field: string) => string | undefined;
  onChange: (action: BotAction) => void;
  /** The rooms that the bot is in. */
  roomIds: string[];
  onChangeRooms: (roomIds: string[]) => void;
}
