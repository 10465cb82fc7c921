import type { InboxItem, PreferencesRead } from "@/shared/api/generated";

export function buildNotification(overrides: Partial<InboxItem> = {}): InboxItem {
  return {
    id: "notification-1",
    kind: "account",
    category: "billing",
    title: "Payment received",
    body: "We received your payment of $120.00.",
    link: "/payments",
    createdAt: "2027-01-04T15:12:00Z",
    expiresAt: null,
    readAt: null,
    isUnread: true,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<InboxItem> = {}): InboxItem {
  return buildNotification({
    id: "alert-1",
    kind: "emergency_alert",
    category: null,
    title: "Centers closed today",
    body: "Ice storm. Visits move at no charge.",
    link: null,
    expiresAt: "2999-01-01T00:00:00Z",
    ...overrides,
  });
}

export function buildPreferences(overrides: Partial<PreferencesRead> = {}): PreferencesRead {
  return {
    items: [{ category: "billing", channels: ["push", "email"] }],
    email: "jordan@example.com",
    phone: "+12145550110",
    consentedChannels: [],
    ...overrides,
  };
}
