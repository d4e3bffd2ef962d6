import type { ReactElement } from 'react';

import {
  CodeBoxes,
  EmptyView,
  FormScaffold,
  ScrollContent,
  StackScaffold,
} from '../../../components';
import { t } from '../../../i18n';
import type { CodeRequest } from '../../../redux/api';
import { useSlots } from '../../../services/SlotsContext';
import { useCodeEntry, type CodeActions } from '../useCodeEntry';
import { CodeEntryHeading } from './CodeEntryHeading';
import { ResendCodeButton } from './ResendCodeButton';

const DIGIT_COUNT = 6;

type Props = CodeActions & {
  title: string;
  identifier: CodeRequest;
  isVerifying: boolean;
  isRequesting: boolean;
};

/** A screen for the code that was just sent to `identifier`. The last digit submits it. */
export function CodeEntryForm({
  title,
  identifier,
  isVerifying,
  isRequesting,
  ...actions
}: Props): ReactElement {
  const { CodeSlot } = useSlots();
  const { code, error, isLocked, resendDelay, changeCode, submitCode, resendCode } =
    useCodeEntry(actions);
  const resendButton = (
    <ResendCodeButton delay={resendDelay} busy={isRequesting} onPress={resendCode} />
  );

  if (isLocked) {
    return (
      <StackScaffold title={title} footer={resendButton}>
        <ScrollContent>
          <EmptyView
            illustration="lock"
            title={t('auth.code.lockedTitle')}
            message={t('auth.code.lockedMessage')}
          />
        </ScrollContent>
      </StackScaffold>
    );
  }

  return (
    <FormScaffold
      title={title}
      submitLabel={t('auth.code.submit')}
      submitDisabled={code.length < DIGIT_COUNT}
      isSubmitting={isVerifying}
      onSubmit={() => submitCode(code)}
    >
      <CodeEntryHeading identifier={identifier} />
      <CodeBoxes
        autoFocus
        isOneTimeCode
        length={DIGIT_COUNT}
        label={t('auth.code.label')}
        hint={t('auth.code.lifetime')}
        error={error}
        value={code}
        onChange={changeCode}
        onComplete={isVerifying ? undefined : submitCode}
      />
      {resendButton}
      {CodeSlot && (
        <CodeSlot
          key={resendDelay.startMs}
          identifier={identifier.phone ?? identifier.email ?? ''}
          onFill={submitCode}
        />
      )}
    </FormScaffold>
  );
}
