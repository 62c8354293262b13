export { MagicLinkScreen as default } from '../../features/auth/magic-link-screen';
