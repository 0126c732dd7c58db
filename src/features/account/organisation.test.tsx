import { screen } from '@testing-library/react-native';
import { createTestApp } from '@/test/testApp';

test('a member sees the name, the domain and the role', async () => {
  const app = createTestApp();
  app.state.organisations.push({
    id: '1',
    name: 'Bakers',
    domain: 'bakery.example',
    role: 'admin',
  });

  await app.launch('/organisation');

  expect(screen.getByText('Bakers')).toBeOnTheScreen();
  expect(screen.getByText('bakery.example')).toBeOnTheScreen();
  expect(screen.getByText('Admin')).toBeOnTheScreen();
});

test('the empty state is cached for an offline start', async () => {
  const app = createTestApp();
  await app.launch('/account');
  await app.setSwitches({ isOffline: true });

  await app.restart('/organisation');

  expect(screen.getByText('No organisation')).toBeOnTheScreen();
});
