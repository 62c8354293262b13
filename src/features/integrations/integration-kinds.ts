import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Blocks from 'lucide-react-native/icons/blocks';

/** A webhook's kind is its `direction`. */
export const INTEGRATION_KINDS = {
  in: {
    label: 'Incoming webhook',
    description: 'Posts from GitHub, Grafana or a script',
    icon: ArrowDownToLine,
    tone: 'primary',
  },
  out: {
    label: 'Outgoing webhook',
    description: 'Sends room events to another service',
    icon: ArrowUpFromLine,
    tone: 'info',
  },
  serviceAccount: {
    label: 'App',
    description: 'Reads and posts through the API',
    icon: Blocks,
    tone: 'pink',
  },
} as const;
