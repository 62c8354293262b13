import { PASSWORD } from '../fixtures/accounts';
import { fillField, pressButton } from './interactions';

export async function checkServerAddress(address: string): Promise<void> {
  await fillField('Server address', address);
  await pressButton('Connect');
}

export async function connectToServer(address: string): Promise<void> {
  await checkServerAddress(address);
  await pressButton('Continue');
}

export async function submitSignIn(email: string, password = PASSWORD): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
