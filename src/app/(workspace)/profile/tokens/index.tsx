export { ApiTokensScreen as default } from '../../../../features/profile/tokens/api-tokens-screen';
