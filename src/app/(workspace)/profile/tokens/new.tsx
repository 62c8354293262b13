export { NewApiTokenScreen as default } from '../../../../features/profile/tokens/new-api-token-screen';
