export const en = {
  loading: "Loading",
  loadMore: "Couldn't load more. Try again",
  progress: "Progress",
  unread: "Unread",
  showPassword: "Show password",
  hidePassword: "Hide password",
  errorTitle: "We couldn't load this",
  offlineTitle: "No connection",
  offline: "Offline",
  offlineSince: "Offline · last updated {{time}}",
  callForHelp: "Need help? Call {{phone}}",
};
