import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import Overlay from './Overlay.js';

async function openOneInsideAnother() {
  jest.spyOn(Modal.prototype, 'componentDidMount').mockImplementation(() => {});
  await render(
    <Overlay>
      <Overlay>
        <Text>Inner</Text>
      </Overlay>
    </Overlay>
  );
}

test('an overlay waits while the one below it is appearing', async () => {
  await openOneInsideAnother();

  expect(screen.queryByText('Inner')).toBeNull();
});

test('an overlay shows once the one below it has appeared', async () => {
  await openOneInsideAnother();

  await fireEvent(screen.root, 'show');

  expect(screen.getByText('Inner')).toBeOnTheScreen();
});
