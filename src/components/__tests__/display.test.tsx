import { screen, userEvent } from '@testing-library/react-native';

import { AppText, Avatar, BarChart, RatingSummary } from '..';
import { formatMinorUnits } from '../../i18n';
import { AccentProvider, getTheme } from '../../theme';
import { renderComponent } from './renderComponent';

describe('AppText', () => {
  it('takes the accent of the nearest provider', () => {
    renderComponent(
      <AccentProvider accent="food">
        <AppText color="accent">Menu</AppText>
      </AccentProvider>,
    );

    expect(screen.getByText('Menu')).toHaveStyle({
      color: getTheme('light', 'food').colors.accent,
    });
  });
});

describe('Avatar', () => {
  it.each([
    ['Lucía Pérez Silva', 'LP'],
    ['María de los Ángeles', 'MÁ'],
    ['  ángel  ', 'Á'],
    ['𠮷田 太郎', '𠮷太'],
  ])('abbreviates %j to %s', (name, expectedInitials) => {
    renderComponent(<Avatar name={name} />);

    expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('RatingSummary', () => {
  it('shows the average and the count', () => {
    renderComponent(<RatingSummary average={4.86} count={1204} />);

    expect(screen.getByText('4.9 (1,204)')).toBeOnTheScreen();
  });

  it('shows "New" without ratings', () => {
    renderComponent(<RatingSummary count={0} />);

    expect(screen.getByText('New')).toBeOnTheScreen();
  });
});

describe('BarChart', () => {
  const bars = [
    { key: 'mon', label: 'Mon', accessibilityLabel: 'Monday', value: 10000 },
    { key: 'tue', label: 'Tue', accessibilityLabel: 'Tuesday', value: 25000 },
  ];

  it('shows the value of the highest bar', () => {
    renderComponent(<BarChart bars={bars} formatValue={formatMinorUnits} />);

    expect(screen.getByText(/^\$/)).toHaveTextContent('$250');
  });

  it('shows the value of a pressed bar instead', async () => {
    renderComponent(<BarChart bars={bars} formatValue={formatMinorUnits} />);

    await userEvent.press(screen.getByRole('button', { name: 'Monday, $100' }));

    expect(screen.getByText(/^\$/)).toHaveTextContent('$100');
  });
});
