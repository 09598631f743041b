import { FlashList } from '@shopify/flash-list';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ListCell } from './ListCell';

const renderList = data => (
  <FlashList
    data={data}
    renderItem={({ item }) => <Text>{item}</Text>}
    CellRendererComponent={ListCell}
  />
);

test('ignores a layout event that arrives after its row was removed', async () => {
  await renderAsync(renderList(['first', 'second']));
  const { onLayout } = screen.root.find(
    node => node.type === 'View' && node.props.index === 1,
  ).props;
  await screen.rerenderAsync(renderList(['first']));
  await act(async () =>
    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow(),
  );
});
