export { NewWebhookScreen as default } from '../../../../features/integrations/webhooks/webhook-form-screens';
