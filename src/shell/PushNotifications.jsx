export function PushNotifications() {
  return null;
}
