export { DeliveriesScreen as default } from '../../../../../features/integrations/deliveries/deliveries-screen';
