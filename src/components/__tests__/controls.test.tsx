import { screen, userEvent } from '@testing-library/react-native';

import {
  Button,
  CircleButton,
  FilterChips,
  OptionTiles,
  QuantityStepper,
  StarInput,
  Toggle,
} from '..';
import { renderComponent } from './renderComponent';

describe('Button', () => {
  it('ignores presses while busy', async () => {
    const onPress = jest.fn();
    renderComponent(<Button busy label="Request" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Request', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('is disabled offline only if it requires a connection', () => {
    renderComponent(
      <>
        <Button requiresConnection label="Request" onPress={jest.fn()} />
        <Button label="Close" onPress={jest.fn()} />
      </>,
      { isOffline: true },
    );

    expect(screen.getByRole('button', { name: 'Request' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Close' })).toBeEnabled();
  });
});

describe('CircleButton', () => {
  it('caps the badge but announces the exact count', () => {
    renderComponent(
      <CircleButton icon="bell" label="Inbox" badgeCount={120} onPress={jest.fn()} />,
    );

    expect(screen.getByRole('button', { name: 'Inbox, 120 unread' })).toHaveTextContent(/99\+/);
  });
});

describe('Toggle', () => {
  it('requests the opposite value and stays off until its parent agrees', async () => {
    const onChange = jest.fn();
    renderComponent(<Toggle label="Online" value={false} onChange={onChange} />);

    await userEvent.press(screen.getByRole('switch', { name: 'Online' }));

    expect(onChange).toHaveBeenCalledWith(true);
    expect(screen.getByRole('switch', { name: 'Online' })).not.toBeChecked();
  });
});

describe('QuantityStepper', () => {
  it('has no minus button at zero', () => {
    renderComponent(<QuantityStepper itemName="Calzone" value={0} onChange={jest.fn()} />);

    expect(screen.queryByRole('button', { name: 'Remove one Calzone' })).not.toBeOnTheScreen();
  });

  it.each([
    ['Add Calzone', 3],
    ['Remove one Calzone', 1],
  ])('changes 2 with "%s" to %d', async (name, expectedQuantity) => {
    const onChange = jest.fn();
    renderComponent(<QuantityStepper itemName="Calzone" value={2} onChange={onChange} />);

    await userEvent.press(screen.getByRole('button', { name }));

    expect(onChange).toHaveBeenCalledWith(expectedQuantity);
  });

  it('stops at 20', () => {
    renderComponent(<QuantityStepper itemName="Calzone" value={20} onChange={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Add Calzone' })).toBeDisabled();
  });
});

describe.each([
  ['FilterChips', FilterChips],
  ['OptionTiles', OptionTiles],
])('%s', (_name, Choice) => {
  const options = [
    { value: 'S', label: 'Small' },
    { value: 'L', label: 'Large' },
  ];

  it('checks the selected option', () => {
    renderComponent(<Choice label="Size" options={options} value="L" onChange={jest.fn()} />);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Large');
  });

  it('reports the pressed option', async () => {
    const onChange = jest.fn();
    renderComponent(<Choice label="Size" options={options} value="L" onChange={onChange} />);

    await userEvent.press(screen.getByRole('radio', { name: 'Small' }));

    expect(onChange).toHaveBeenCalledWith('S');
  });
});

describe('StarInput', () => {
  it('reports the pressed star', async () => {
    const onChange = jest.fn();
    renderComponent(<StarInput label="Rate Martín" value={0} onChange={onChange} />);

    await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));

    expect(onChange).toHaveBeenCalledWith(4);
  });
});
