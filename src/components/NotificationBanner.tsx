export function NotificationBanner(_props: { isNeeded?: boolean }) {
  return null;
}
