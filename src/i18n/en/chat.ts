export const chat = {
  title: 'Chat',
  message: 'Message',
  send: 'Send message',
  sending: 'Sending…',
  failed: 'Not sent. Tap to retry',
  notSent: 'Not sent',
  you: 'You',
  readOnly: 'This chat has ended. You can still read it.',
  empty: {
    title: 'No messages yet',
    message: 'Write to {{name}}, or tap a quick reply.',
    ended: 'No messages were sent',
  },
  quickReplies: {
    comingOut: "I'm coming out",
    atEntrance: "I'm at the entrance",
    callMe: 'Call me when you arrive',
    onMyWay: "I'm on my way",
    here: "I'm here",
    delayed: 'Running a few minutes late',
    thanks: 'Thanks!',
  },
} as const;
