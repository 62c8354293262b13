export { ServiceAccountScreen as default } from '../../../../features/integrations/service-accounts/service-account-screen';
