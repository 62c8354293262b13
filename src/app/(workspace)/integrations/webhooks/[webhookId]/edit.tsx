export { EditWebhookScreen as default } from '../../../../../features/integrations/webhooks/webhook-form-screens';
