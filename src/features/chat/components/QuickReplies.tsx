import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, useIsOffline } from '../../../components';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

const REPLY_KEYS = {
  customer: ['comingOut', 'atEntrance', 'callMe', 'thanks'],
  driver: ['onMyWay', 'here', 'delayed', 'thanks'],
} as const;

type Props = { sender: keyof typeof REPLY_KEYS; onSend: (text: string) => void };

export function QuickReplies({ sender, onSend }: Props): ReactElement | null {
  if (useIsOffline()) return null;

  const replies = REPLY_KEYS[sender].map((key) => t(`chat.quickReplies.${key}`));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {replies.map((reply) => (
        <Button
          key={reply}
          variant="soft"
          size="compact"
          label={reply}
          onPress={() => onSend(reply)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
