export const en = {
  title: "Notes",
  offline: "Offline · notes send when you reconnect",
  staff: "Staff",
  queued: "Queued",
  sending: "Sending",
  notSent: "Not sent",
  empty: {
    title: "No notes yet",
    message: "Tell us about a repair, a trip or anything else. We reply here.",
  },
  composer: {
    label: "Write a note",
    send: "Send",
    length: "{{length}} of {{maxLength}} characters",
    tooLong_one: "Remove {{count}} character to send.",
    tooLong_other: "Remove {{count}} characters to send.",
  },
  discard: {
    title: "Delete this note?",
    message: "It was never sent, so staff won't see it.",
  },
};
