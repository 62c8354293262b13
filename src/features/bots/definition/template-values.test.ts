import { formatEditableText, listAvailableValues, parseEditableText } from './template-values';

it.each([
  ['Order {{match.1}} for {{user.name}}', 'Order {Matched text} for {Person}'],
  ['{{payload.alerts.0.status}}', '{Field: alerts.0.status}'],
  ['{{match.0}} and {"json": 1}', '{{match.0}} and {"json": 1}'],
])('converts the template %s to %s and back', (template, editableText) => {
  expect(formatEditableText(template)).toBe(editableText);
  expect(parseEditableText(editableText)).toBe(template);
});

it("offers a value for each of the pattern's groups", () => {
  const valueNames = listAvailableValues({ kind: 'fileUploaded', pattern: '(.+)-(.+)' }, []);

  expect(valueNames).toEqual(['match.1', 'match.2', 'file.name', 'user.name', 'room.name']);
});

it('offers the approver only after an approval', () => {
  const trigger = { kind: 'taskStageChanged' } as const;

  expect(listAvailableValues(trigger, [])).not.toContain('approver.name');
  expect(listAvailableValues(trigger, [{ kind: 'requestApproval', text: 'OK?', approverIds: [] }])).toContain(
    'approver.name',
  );
});
