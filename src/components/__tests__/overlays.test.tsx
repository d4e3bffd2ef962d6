import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { AppText, MapPanel, ModalSheet, showToast } from '..';
import { renderComponent } from './renderComponent';

describe('ModalSheet', () => {
  it('closes with the Android back button', () => {
    const onClose = jest.fn();
    renderComponent(<ModalSheet visible title="Language" onClose={onClose} />);

    fireEvent(screen.getByText('Language'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('MapPanel', () => {
  it('reports its height', () => {
    const onHeightChange = jest.fn();
    renderComponent(
      <MapPanel onHeightChange={onHeightChange}>
        <AppText>Economy</AppText>
      </MapPanel>,
    );

    fireEvent(screen.getByText('Economy'), 'layout', { nativeEvent: { layout: { height: 420 } } });

    expect(onHeightChange).toHaveBeenCalledWith(420);
  });
});

describe('showToast', () => {
  it('presents the message as an alert that does not contain Retry', () => {
    renderComponent(<AppText>Home</AppText>);

    act(() => showToast({ message: 'That took too long.', onRetry: jest.fn() }));

    expect(screen.getByRole('alert')).toHaveTextContent(/That took too long\.$/);
  });

  it('runs the action again and hides on Retry', async () => {
    const onRetry = jest.fn();
    renderComponent(<AppText>Home</AppText>);
    act(() => showToast({ message: 'That took too long.', onRetry }));

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('That took too long.')).not.toBeOnTheScreen();
  });

  it('keeps a toast visible when the sheet that shows it closes', () => {
    renderComponent(<ModalSheet visible title="Delete?" onClose={jest.fn()} />);
    act(() => showToast({ message: 'Finish your trip first.' }));

    screen.rerender(<AppText>Profile</AppText>);

    expect(screen.getByText('Finish your trip first.')).toBeOnTheScreen();
  });
});
