import { hashKey } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SettingsHeader } from '../../../components/settings-header';
import { maxFontScales } from '../../../theme/typography';
import type { Bot } from '../../../types/bots';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Button, ButtonRow } from '../../../ui/button';
import { Footnote } from '../../../ui/footnote';
import { FormTextField } from '../../../ui/form-text-field';
import { FormScreen } from '../../../ui/screen';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { STATUS_BADGES } from '../definition/bot-statuses';
import { describeActivity } from '../definition/describe-activity';
import { openRunHistory, useBotActions } from '../definition/use-bot-actions';
import { ActionsSection } from './actions-section';
import type { BotFormValues } from './bot-form-schema';
import { useFormErrors } from './form-errors';
import { TestRunSection } from './test-run-section';
import { TriggerSection } from './trigger-section';
import { useBotForm } from './use-bot-form';
import { useTestRun } from './use-test-run';

/** Edits `bot`, or creates a bot when it is undefined. */
export function BotForm({ bot, defaultValues }: { bot?: Bot; defaultValues: BotFormValues }): ReactNode {
  const { form, leaveScreen, submitForm, isSubmitting, errorMessage } = useBotForm(bot?.id, defaultValues);
  const [trigger, actions] = useWatch({ control: form.control, name: ['trigger', 'actions'] });
  const getError = useFormErrors(form);
  const testRun = useTestRun(form);
  const showBotActions = useBotActions(leaveScreen);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const statusBadge = STATUS_BADGES[bot?.status ?? 'draft'];
  // A step's own message may have scrolled out of view.
  const hasInvalidStep = Boolean(getError('trigger') ?? getError('actions'));
  const changesDefinition = bot && hashKey([trigger, actions]) !== hashKey([bot.trigger, bot.actions]);

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <SettingsHeader
          leading="close"
          title={bot?.name ?? 'New bot'}
          subtitle={isNarrow ? statusBadge.label : bot && describeActivity(bot)}
          trailing={!isNarrow && <Badge {...statusBadge} />}
          actions={bot && [{ icon: Ellipsis, label: 'Bot actions', onPress: () => showBotActions(bot) }]}
        />
      }
      footer={
        <>
          {errorMessage && (
            <Banner tone="danger" message={errorMessage} maxFontSizeMultiplier={maxFontScales.compact} />
          )}
          {hasInvalidStep && (
            <Banner tone="danger" message="Fix the marked steps first" maxFontSizeMultiplier={maxFontScales.compact} />
          )}
          {changesDefinition && <Footnote text="Saving removes it from private rooms that you don't own." />}
          <ButtonRow>
            <Button
              label="Test run"
              icon={hasLargeText ? undefined : Play}
              variant="tonal"
              loading={testRun.isRunning}
              onPress={testRun.startTestRun}
            />
            <Button label="Save" loading={isSubmitting} onPress={submitForm} />
          </ButtonRow>
        </>
      }
    >
      {bot?.status === 'error' && (
        <Banner
          tone="danger"
          message="It failed 5 times in a row"
          action={{ label: 'See why', onPress: () => openRunHistory(bot) }}
        />
      )}
      {!bot && <FormTextField control={form.control} name="name" label="Name" returnKeyType="done" />}
      <TriggerSection form={form} />
      <ActionsSection form={form} />
      <TestRunSection
        definition={{ trigger, actions }}
        testRun={testRun}
        onOutcomeLayout={(y) => scrollRef.current?.scrollTo({ y })}
      />
    </FormScreen>
  );
}
