import { useState, type ReactElement } from 'react';

import { CircleButton, Column, InputBox, Row, useIsOffline } from '../../../components';
import { t } from '../../../i18n';

const MAX_MESSAGE_LENGTH = 1000;

export function MessageComposer({ onSend }: { onSend: (text: string) => void }): ReactElement {
  const [text, setText] = useState('');
  const canSend = !useIsOffline() && text.trim() !== '';

  function submitText(): void {
    if (!canSend) return;
    onSend(text.trim());
    setText('');
  }

  return (
    <Row gap="sm">
      <Column flex>
        <InputBox
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={submitText}
        />
      </Column>
      <CircleButton
        variant="primary"
        icon="arrow-up"
        label={t('chat.send')}
        disabled={!canSend}
        onPress={submitText}
      />
    </Row>
  );
}
