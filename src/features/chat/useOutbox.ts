import { nanoid } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { showToast } from '../../components';
import { isApiError, useCreateMessageMutation, type Job, type Message } from '../../redux/api';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  outgoingMessageRemoved,
  outgoingMessageSet,
  selectOutbox,
  type OutgoingMessage,
} from '../../redux/slices/outboxSlice';

type Outbox = {
  /** The conversation's outgoing messages that `storedMessages` lacks, newest first. */
  messages: OutgoingMessage[];
  sendMessage: (text: string) => void;
  retryMessage: (message: OutgoingMessage) => void;
};

export function useOutbox({ id: jobId, driverId }: Job, storedMessages: Message[] = []): Outbox {
  const dispatch = useAppDispatch();
  const [createMessage] = useCreateMessageMutation();
  const messages = useAppSelector(selectOutbox).filter(
    (message) => message.jobId === jobId && message.driverId === driverId,
  );
  const isStored = ({ messageId, idempotencyKey }: OutgoingMessage): boolean =>
    storedMessages.some(
      (stored) => stored.id === messageId || stored.idempotencyKey === idempotencyKey,
    );
  const storedKey = messages.find(isStored)?.idempotencyKey;

  useEffect(() => {
    if (storedKey) dispatch(outgoingMessageRemoved(storedKey));
  }, [dispatch, storedKey]);

  async function postMessage(message: Omit<OutgoingMessage, 'hasFailed'>): Promise<void> {
    const { text, idempotencyKey } = message;
    dispatch(outgoingMessageSet({ ...message, hasFailed: false }));
    const { data, error } = await createMessage({ id: jobId, text, idempotencyKey });
    // The end of the session aborts the request and has already emptied the outbox.
    if (error && !isApiError(error)) return;
    dispatch(outgoingMessageSet({ ...message, messageId: data?.id, hasFailed: !data }));
    if (isApiError(error) && error.status !== undefined) showToast({ message: error.message });
  }

  return {
    messages: messages.filter((message) => !isStored(message)),
    sendMessage: (text) => void postMessage({ idempotencyKey: nanoid(), jobId, driverId, text }),
    retryMessage: (message) => void postMessage(message),
  };
}
