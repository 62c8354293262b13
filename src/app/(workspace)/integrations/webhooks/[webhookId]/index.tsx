export { WebhookScreen as default } from '../../../../../features/integrations/webhooks/webhook-screen';
