import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { createI18n } from '@/lib/i18n';

import { FreshQueryView } from './fresh-query-view';

const i18n = createI18n('en');

function buildView(result) {
  return (
    <I18nextProvider i18n={i18n}>
      <FreshQueryView result={result}>{(text) => <Text>{text}</Text>}</FreshQueryView>
    </I18nextProvider>
  );
}

it('does not render a cached result that is being refetched', () => {
  render(buildView({ data: 'outdated', isFetching: true }));

  expect(screen.queryByText('outdated')).toBeNull();
});

it('keeps its children mounted during a later refetch', () => {
  render(buildView({ data: 'current', isFetching: false }));

  screen.rerender(buildView({ data: 'current', isFetching: true }));

  expect(screen.getByText('current')).toBeOnTheScreen();
});
