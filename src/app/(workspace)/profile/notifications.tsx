export { NotificationSettingsScreen as default } from '../../../features/profile/notifications/notification-settings-screen';
