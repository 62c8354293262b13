const REPOSITORY_URL = 'https://git.fernhill.example/fernhill/app';

export const PULL_REQUEST_PAYLOAD = {
  action: 'closed',
  sender: { login: 'kenji' },
  repository: { full_name: 'fernhill/app', html_url: REPOSITORY_URL },
  pull_request: {
    number: 412,
    title: 'Cache the onboarding images',
    merged: true,
    html_url: `${REPOSITORY_URL}/pull/412`,
  },
};

export const DASHBOARD_PAYLOAD = {
  attachments: [
    {
      title: 'Yesterday in numbers',
      title_link: 'https://dashboards.fernhill.example/daily',
      fields: [
        { title: 'Sign-ups', value: '214 (up 12%)' },
        { title: 'Crash-free sessions', value: '99.8%' },
      ],
    },
  ],
};

export const ALERT_PAYLOAD = {
  status: 'firing',
  alerts: [
    {
      status: 'firing',
      labels: { alertname: 'DiskAlmostFull', severity: 'warning', instance: 'build-2' },
      annotations: { summary: 'The build cache volume is 91% full.' },
      generatorURL: 'https://metrics.fernhill.example/graph',
    },
  ],
};
