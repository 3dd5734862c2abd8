import { createUnionRegisterConfirmation } from '@/services/confirmations/union-register';
import { describeFailure } from '@/services/failure-description';
import { createHttpClient } from '@/services/http-client';

test('an error page from the Register is described without its variable names', async () => {
  const httpClient = createHttpClient(async () => new Response('<h1>Maintenance</h1>'));
  const confirmation = createUnionRegisterConfirmation(httpClient, 'https://register.example');
  expect(
    await confirmation.fetchPayload({ sources: [] }, '2027-01-09').catch(describeFailure),
  ).toBe('The Union Register sent a reply in an unknown format. Try again later.');
});

test('a technical message is never repeated', () => {
  expect(describeFailure(new Error('no such column: x'))).toMatch(/^Twindocket .* Try again/);
});

test('the text of a note is not mistaken for the cause of a failed query', () => {
  const error = new Error('Failed query: params: my disk is full', { cause: new Error('misuse') });
  expect(describeFailure(error)).not.toContain('storage');
});
