import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMarkMessagesReadMutation, type Job } from '../../redux/api';

/** Marks the other party's messages as read while the chat is the visible screen. */
export function useReadReceipt(
  { id, unreadMessageCount }: Job,
  newestMessageId: string | undefined,
): void {
  const isFocused = useIsFocused();
  const [markMessagesRead] = useMarkMessagesReadMutation();

  useEffect(() => {
    if (isFocused && newestMessageId && unreadMessageCount > 0) void markMessagesRead(id);
  }, [id, isFocused, markMessagesRead, newestMessageId, unreadMessageCount]);
}
