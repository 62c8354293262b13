import type { z } from 'zod';

import { formatInline, formatLink, joinLines, joinParagraphs } from '../../messages/markdown/format-markdown.js';
import { createLenientArraySchema, createLenientObjectSchema, lenientTextSchema as text } from './lenient-schemas.js';

const MAX_LISTED_ALERTS = 10;

const alertSchema = createLenientObjectSchema({
  status: text,
  labels: createLenientObjectSchema({ alertname: text, severity: text, instance: text }),
  annotations: createLenientObjectSchema({ summary: text, description: text }),
  generatorURL: text,
});

const notificationSchema = createLenientObjectSchema({ alerts: createLenientArraySchema(alertSchema) });

function formatAlert({ status, labels, annotations, generatorURL }: z.output<typeof alertSchema>): string {
  const title = `**${status === 'resolved' ? 'Resolved' : 'Firing'}:** ${formatLink(labels.alertname, generatorURL)}`;
  return joinLines([
    [title, formatInline(labels.severity), formatInline(labels.instance)].filter(Boolean).join(' · '),
    formatInline(annotations.summary),
    formatInline(annotations.description),
  ]);
}

/** Returns Markdown for an Alertmanager or Grafana notification, or an empty string if it holds no alert. */
export function formatAlerts(payload: unknown): string {
  const alerts = notificationSchema.parse(payload).alerts.filter((alert) => alert.labels.alertname);
  const omittedCount = alerts.length - MAX_LISTED_ALERTS;
  return joinParagraphs([
    ...alerts.slice(0, MAX_LISTED_ALERTS).map(formatAlert),
    omittedCount > 0 && `And ${omittedCount} more`,
  ]);
}
