import Eye from 'lucide-react-native/icons/eye';
import PencilLine from 'lucide-react-native/icons/pencil-line';

export const TOKENS_ROUTE = '/profile/tokens';

export const TOKEN_SCOPES = {
  read: { title: 'Read only', subtitle: 'Search and read what you can', icon: Eye, tone: 'info' },
  write: {
    title: 'Read and write',
    subtitle: 'Also post and edit as you',
    icon: PencilLine,
    tone: 'warning',
  },
} as const;
