import { escapeHtml } from '../lib/html.js';
import type { Mail } from './mailer.js';

/** Every value is plain text; the layout escapes it. */
export interface MailContent {
  to: string;
  subject: string;
  workspaceName: string;
  heading: string;
  paragraphs: string[];
  button: { label: string; url: string };
  /** Values to type into the app instead of using the button. */
  manualEntry?: { instruction: string; fields: { label: string; value: string }[] };
  footer: string;
}

const FONT_FAMILY = "Nunito,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

function renderText({ heading, paragraphs, button, manualEntry, footer }: MailContent): string {
  const manualEntryBlocks = manualEntry
    ? [manualEntry.instruction, manualEntry.fields.map(({ label, value }) => `${label}: ${value}`).join('\n')]
    : [];
  return [heading, ...paragraphs, `${button.label}:\n${button.url}`, ...manualEntryBlocks, footer].join('\n\n');
}

function renderParagraph(text: string): string {
  return `<p style="margin:0 0 16px;font-size:16px;line-height:24px;color:#44504B">${escapeHtml(text)}</p>`;
}

function renderManualEntry({ instruction, fields }: NonNullable<MailContent['manualEntry']>): string {
  const fieldBlocks = fields.map(
    ({ label, value }) => `
<div style="margin-top:8px;padding:12px 16px;border-radius:16px;background:#F1F5F3">
  <div style="font-size:13px;line-height:18px;color:#5A6661">${escapeHtml(label)}</div>
  <div style="font-size:17px;line-height:26px;font-weight:700;color:#16201D">${escapeHtml(value)}</div>
</div>`,
  );
  return `<p style="margin:28px 0 12px;font-size:14px;line-height:20px;color:#44504B">${escapeHtml(instruction)}</p>
${fieldBlocks.join('')}`;
}

// Tables and inline styles, because mail clients drop style sheets. It loads no image or font.
function renderHtml({ subject, workspaceName, heading, paragraphs, button, manualEntry, footer }: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#F1F5F3">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:480px;font-family:${FONT_FAMILY};word-break:break-word">
    <tr><td style="padding:0 24px 16px;font-size:17px;font-weight:800;color:#175E54">
      ${escapeHtml(workspaceName)}
    </td></tr>
    <tr><td style="padding:28px 24px;border-radius:24px;background:#FFFFFF">
      <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;color:#16201D">${escapeHtml(heading)}</h1>
      ${paragraphs.map(renderParagraph).join('\n')}
      <a href="${escapeHtml(button.url)}" style="display:block;margin-top:24px;padding:15px 24px;border-radius:26px;
        background:#175E54;color:#FFFFFF;font-size:16px;font-weight:700;text-align:center;text-decoration:none"
        >${escapeHtml(button.label)}</a>
      ${manualEntry ? renderManualEntry(manualEntry) : ''}
    </td></tr>
    <tr><td style="padding:16px 24px 0;font-size:13px;line-height:18px;color:#5A6661">${escapeHtml(footer)}</td></tr>
  </table>
</body>
</html>`;
}

/** Renders the same content as HTML and as plain text. */
export function renderMail(content: MailContent): Mail {
  return { to: content.to, subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
