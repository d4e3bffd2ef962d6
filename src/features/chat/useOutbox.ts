import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import { isApiError, useCreateMessageMutation } from '../../redux/api';
import { showToast } from '../../components';

export type OutgoingMessage = {
  /** Every attempt sends the same key, so the server stores the message once. */
  idempotencyKey: string;
  text: string;
  hasFailed: boolean;
  /** The id of the stored message, once an attempt has succeeded. */
  messageId?: string;
};

type Outbox = {
  /** Newest first. */
  messages: OutgoingMessage[];
  sendMessage: (text: string) => void;
  retryMessage: (message: OutgoingMessage) => void;
};

export function useOutbox(jobId: string): Outbox {
  const [messages, setMessages] = useState<OutgoingMessage[]>([]);
  const [createMessage] = useCreateMessageMutation();

  function updateMessage(idempotencyKey: string, changes: Partial<OutgoingMessage>): void {
    setMessages((current) =>
      current.map((message) =>
        message.idempotencyKey === idempotencyKey ? { ...message, ...changes } : message,
      ),
    );
  }

  async function postMessage({ idempotencyKey, text }: OutgoingMessage): Promise<void> {
    const { data, error } = await createMessage({ id: jobId, text, idempotencyKey });
    updateMessage(idempotencyKey, { messageId: data?.id, hasFailed: !data });
    if (isApiError(error) && error.status !== undefined) showToast({ message: error.message });
  }

  function sendMessage(text: string): void {
    const message = { idempotencyKey: nanoid(), text, hasFailed: false };
    setMessages((current) => [message, ...current]);
    void postMessage(message);
  }

  function retryMessage(message: OutgoingMessage): void {
    updateMessage(message.idempotencyKey, { hasFailed: false });
    void postMessage(message);
  }

  return { messages, sendMessage, retryMessage };
}
