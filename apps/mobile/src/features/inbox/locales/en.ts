export const en = {
  title: "Inbox",
  unreadLabel: "Inbox, {{unreadCount}} unread",
  unreadCount_one: "{{count}} unread",
  unreadCount_other: "{{count}} unread",
  markAllRead: "Mark all read",
  today: "Today, {{time}}",
  empty: {
    title: "You're all caught up",
    message: "Receipts, visit reminders and alerts will show up here.",
    action: "Choose how we reach you",
  },
  kinds: {
    account: "Notification",
    service_alert: "Service alert",
    emergency_alert: "Emergency alert",
  },
  openLink: { billing: "View details", appointments: "View visits", account: "View details" },
  alert: {
    activeUntil: "In effect until {{time}}",
    ended: "Ended",
  },
  push: {
    undetermined: {
      title: "Don't miss a reminder",
      message: "Get replies, due dates and emergency alerts on this phone.",
      action: "Turn on notifications",
    },
    denied: {
      title: "Notifications are off on this phone",
      message: "Everything still arrives in your inbox.",
      action: "Open phone settings",
    },
    channels: { default: "Account updates", emergency: "Emergency alerts" },
  },
  preferences: {
    title: "Preferences",
    intro: "Choose how we reach you. Everything also goes to your inbox.",
    offline: "Offline · connect to make changes",
    emergency: {
      title: "Emergency alerts",
      subtitle: "By push and on Home",
      alwaysOn: "Always on",
    },
    categories: {
      billing: { title: "Billing", description: "Receipts, due dates and autopay" },
      appointments: { title: "Visits", description: "Bookings, changes and service dates" },
      account: { title: "Account", description: "Documents, replies and service alerts" },
    },
    channels: { push: "Push", email: "Email", sms: "Text", voice: "Phone call" },
    switchLabel: "{{category}}: {{channel}}",
    missingPhone: "Add a phone number to get texts and calls.",
    missingEmail: "Add an email address to get emails.",
    openProfile: "Go to Profile",
    consent: {
      sms: {
        title: "Get text messages?",
        message:
          "You agree to automated texts from Milepost at {{phone}} about your account. Message frequency varies, and message and data rates may apply. This is optional. Reply STOP at any time.",
      },
      voice: {
        title: "Get phone calls?",
        message:
          "You agree to automated, prerecorded calls from Milepost at {{phone}} about your account. This is optional. Turn calls off here, or text STOP, at any time.",
      },
      confirm: "I agree",
    },
    footnote:
      "Lock screens, texts and calls never name your program. Reply STOP to any text to end texts and calls. Except for visit reminders, we call only from 9 AM to 8 PM. We always send sign-in codes, security and autopay notices, lockout warnings and changes we make to a visit.",
  },
};
