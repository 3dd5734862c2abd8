import { fireEvent, screen, within } from 'expo-router/testing-library';

import { buildSampleRelease } from '@dev/build-sample-release';

import { renderApp } from './render-app';

let release;

beforeAll(async () => {
  release = await buildSampleRelease(new Date());
});

async function openHistory(medicineId) {
  await renderApp({ initialUrl: `/medicine/${medicineId}?section=history`, release });
  return within(await screen.findByLabelText('Authorisation history'));
}

test('Upcoming lists a recommended new use, and not what the medicine is already for', async () => {
  await renderApp({ initialUrl: '/upcoming', release });
  expect(await screen.findByRole('button', { name: /Eosivant/ })).toHaveTextContent(
    /New use.*Asthma: ≥2 years.*Day 30 of 67/s,
  );
});

describe('the page of a medicine with a recommended new use', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/medicine/eu-009505', release });
    fireEvent.press(await screen.findByText('New use recommended'));
    await screen.findByText(/^EC decision estimated by/);
  });

  test('gives no usual window', () => {
    expect(screen.queryByText(/Usual window/)).toBeNull();
  });

  test.each([
    ['6', 'line-through'],
    ['2', 'underline'],
  ])('draws "%s" with the decoration %s', (text, textDecorationLine) => {
    expect(screen.getAllByText(text)[0]).toHaveStyle({ textDecorationLine });
  });

  test('tells a screen reader which words change', () => {
    expect(screen.getAllByLabelText(/\(deleted: 6\) \(added: 2\)/)[0]).toBeOnTheScreen();
  });
});

test('an undated revocation is the newest entry of a history', async () => {
  const history = await openHistory('eu-009811');
  expect(history.getAllByRole('link', { name: /^EU · / })[0]).toHaveTextContent(
    /Revoked.*date unknown/,
  );
});

test('a history names the use that section 4.1 now has', async () => {
  await openHistory('eu-009502');
  expect(screen.getByRole('link', { name: /New use authorised/ })).toHaveTextContent(/psoriasis/i);
});

test('a second authorisation links to the authorisation that ended', async () => {
  await renderApp({ initialUrl: '/medicine/eu-009811', release });
  fireEvent.press(await screen.findByText(/^Earlier EU authorisation · Lapsed/));
  expect(screen).toHavePathname('/medicine/eu-009810');
});
