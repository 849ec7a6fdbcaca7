import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('lists the options as radio buttons when a screen reader is enabled', async () => {
  await renderApp({ path: '/expenses/new', services: { isScreenReaderEnabled: async () => true } });
  await pressControl('combobox', 'Category, Choose');

  await pressControl('radio', 'Travel');

  expect(screen.getByRole('combobox', { name: 'Category, Travel' })).toBeOnTheScreen();
});
