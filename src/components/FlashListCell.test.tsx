import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { FlashListCell } from './FlashListCell';

const renderList = (data) => (
  <FlashList
    data={data}
    renderItem={({ item }) => <Text>{item}</Text>}
    CellRendererComponent={FlashListCell}
  />
);

test('a layout event for a removed row is ignored', () => {
  jest.useFakeTimers();
  render(renderList(['Oxxo', 'Uber']));
  const { onLayout } = screen.UNSAFE_getAllByType(FlashListCell)[1].findByType(View).props;
  screen.rerender(renderList(['Oxxo']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
