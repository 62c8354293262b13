export { DevicesScreen as default } from '../../../features/profile/devices-screen';
