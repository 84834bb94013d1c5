import { screen } from '@testing-library/react-native';
import { createSendApp } from './sendApp';

export const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });

export async function openEmptyQuote(options) {
  const app = createSendApp(options);
  await app.openQuote();
  return app;
}

export async function openFilledQuote(quoteOverrides, options) {
  const app = createSendApp(options);
  app.mockQuote(quoteOverrides);
  await app.openQuote({ sendAud: '100.00' });
  return app;
}
