import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type OutgoingMessage = {
  /** Every attempt sends the same key, so the server stores the message once. */
  idempotencyKey: string;
  jobId: string;
  /** A replacement driver starts a new conversation in the same job. */
  driverId: string | undefined;
  text: string;
  hasFailed: boolean;
  /** The id of the stored message, once an attempt has succeeded. */
  messageId?: string;
};

const initialState: OutgoingMessage[] = [];

/** Holds chat messages, newest first, until the server's message list includes them. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outgoingMessageSet(messages, { payload }: PayloadAction<OutgoingMessage>): void {
      const index = messages.findIndex(
        ({ idempotencyKey }) => idempotencyKey === payload.idempotencyKey,
      );
      if (index === -1) messages.unshift(payload);
      else messages[index] = payload;
    },
    outgoingMessageRemoved: (messages, { payload }: PayloadAction<string>): OutgoingMessage[] =>
      messages.filter(({ idempotencyKey }) => idempotencyKey !== payload),
  },
  selectors: {
    selectOutbox: (messages): OutgoingMessage[] => messages,
  },
});

export const { outgoingMessageSet, outgoingMessageRemoved } = outboxSlice.actions;
export const { selectOutbox } = outboxSlice.selectors;

/** Returns the messages that are saved across restarts. A restart interrupts any pending attempt. */
export function pickUnsentMessages(messages: OutgoingMessage[]): OutgoingMessage[] {
  return messages
    .filter(({ messageId }) => messageId === undefined)
    .map((message) => ({ ...message, hasFailed: true }));
}
