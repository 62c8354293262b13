import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '../theme/metrics';

// Forms are stack cards and not native modals, because on iOS a bottom sheet opens behind a native modal.
const SLIDE_UP: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 240,
  gestureEnabled: false,
};

// A room's tabs replace each other under an identical header, which appears to stay in place.
const FADE: NativeStackNavigationOptions = { animation: 'fade', animationDuration: durations.short };

/** The routes that do not open with the platform's push, by their path under `src/app/(workspace)/`. */
const SCREEN_TRANSITIONS: Record<string, NativeStackNavigationOptions> = {
  'admin/agents/new': SLIDE_UP,
  'admin/agents/[agentId]': SLIDE_UP,
  'admin/invite': SLIDE_UP,
  'admin/model': SLIDE_UP,
  'admin/teams/new': SLIDE_UP,
  'admin/teams/[teamId]': SLIDE_UP,
  'bots/new': SLIDE_UP,
  'bots/[botId]/index': SLIDE_UP,
  'integrations/webhooks/new': SLIDE_UP,
  'integrations/webhooks/[webhookId]/edit': SLIDE_UP,
  'profile/edit': SLIDE_UP,
  'profile/password': SLIDE_UP,
  'profile/tokens/new': SLIDE_UP,
  'rooms/new': SLIDE_UP,
  'rooms/new-direct': SLIDE_UP,
  'rooms/[roomId]/agents': SLIDE_UP,
  'rooms/[roomId]/edit': SLIDE_UP,
  'rooms/[roomId]/stages': SLIDE_UP,
  'tasks/new': SLIDE_UP,
  'tasks/[taskId]': SLIDE_UP,
};

/** Returns the `screenOptions` of a Stack. Under Reduce Motion every screen fades. */
export function useStackScreenOptions(): (screen: {
  route: { name: string; params?: { transition?: string } };
}) => NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return ({ route }) => ({
    headerShown: false,
    ...SCREEN_TRANSITIONS[route.name],
    ...(route.params?.transition === 'fade' && FADE),
    ...(isMotionReduced && { animation: 'fade' }),
  });
}
