import Activity from 'lucide-react-native/icons/activity';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactNode } from 'react';

import { Badge } from '../../../ui/badge';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showSheet } from '../../../ui/show-sheet';

const SETUP_GUIDES = [
  {
    title: 'GitHub, Gitea or Forgejo',
    icon: GitPullRequest,
    steps: [
      "In the repository's settings, open Webhooks and add one.",
      'Paste the URL as the payload URL, and the signing secret as the secret.',
      'Choose the events to post, and save.',
    ],
  },
  {
    title: 'Grafana',
    icon: Activity,
    steps: [
      'Under Alerting, add a contact point of the type Webhook.',
      'Paste the URL.',
      'Add an HMAC signature with the signing secret. Leave its timestamp header empty.',
    ],
  },
  {
    title: 'Your own script',
    icon: Terminal,
    steps: [
      'POST JSON to the URL, like {"text": "Build passed"}. Messages written for Slack work too.',
      'Compute the HMAC-SHA256 of the body, with the signing secret as the key.',
      'Send it in the X-Hub-Signature-256 header as sha256=<hex>.',
    ],
  },
];

function showSetupGuide(title: string, steps: string[]): void {
  void showSheet({
    title,
    renderContent: () => (
      <ListSection>
        {steps.map((step, index) => (
          <ListRow
            key={step}
            leading={<Badge label={String(index + 1)} tone="primary" />}
            title={step}
            numberOfLines={5}
          />
        ))}
      </ListSection>
    ),
  });
}

export function SetupGuidesSection(): ReactNode {
  return (
    <ListSection title="How to connect" footer="Lost the URL or the secret? Rotating the secret shows both once more.">
      {SETUP_GUIDES.map(({ title, icon, steps }) => (
        <ListRow
          key={title}
          icon={icon}
          tone="neutral"
          title={title}
          chevron
          onPress={() => showSetupGuide(title, steps)}
        />
      ))}
    </ListSection>
  );
}
