import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components';
import { formatTimeOfDay, t } from '../../../i18n';
import type { Message } from '../../../redux/api';
import type { OutgoingMessage } from '../../../redux/slices/outboxSlice';
import { spacing } from '../../../theme';
import { useProfile } from '../../session/useProfile';
import { MessageBubble } from './MessageBubble';

type Props = {
  /** Newest first. */
  messages: (Message | OutgoingMessage)[];
  otherName: string;
  /** Undefined once the chat is read-only. */
  onRetry: ((message: OutgoingMessage) => void) | undefined;
  onLoadMore: () => unknown;
};

export function MessageList({ messages, otherName, onRetry, onLoadMore }: Props): ReactElement {
  const profile = useProfile();

  function renderStoredMessage({ senderId, text, createdAt }: Message): ReactElement {
    const isOwn = senderId === profile.id;
    const time = formatTimeOfDay(createdAt);
    return (
      <View
        accessible
        role="article"
        aria-label={`${isOwn ? t('chat.you') : otherName}, ${time}: ${text}`}
      >
        <MessageBubble text={text} caption={time} isOwn={isOwn} />
      </View>
    );
  }

  function renderOutgoingMessage(message: OutgoingMessage): ReactElement {
    const { text, hasFailed } = message;
    if (!hasFailed) return <MessageBubble text={text} caption={t('chat.sending')} isOwn />;
    if (!onRetry) return <MessageBubble text={text} caption={t('chat.notSent')} isOwn hasFailed />;
    return (
      <Touchable onPress={() => onRetry(message)}>
        <MessageBubble text={text} caption={t('chat.failed')} isOwn hasFailed />
      </Touchable>
    );
  }

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={(message) => ('id' in message ? message.id : message.idempotencyKey)}
      renderItem={({ item }) =>
        'id' in item ? renderStoredMessage(item) : renderOutgoingMessage(item)
      }
      onEndReached={() => onLoadMore()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
