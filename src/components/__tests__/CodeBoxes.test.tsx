import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { CodeBoxes } from '..';
import { renderComponent } from './renderComponent';

function ControlledCodeBoxes({ onComplete }: { onComplete: (code: string) => void }) {
  const [code, setCode] = useState('');
  return (
    <CodeBoxes label="Code" length={6} value={code} onChange={setCode} onComplete={onComplete} />
  );
}

function renderCodeBoxes() {
  const onComplete = jest.fn();
  renderComponent(<ControlledCodeBoxes onComplete={onComplete} />);
  return { onComplete, input: screen.getByLabelText('Code') };
}

it('does not complete before the last digit', async () => {
  const { input, onComplete } = renderCodeBoxes();

  await userEvent.type(input, '12345');

  expect(onComplete).not.toHaveBeenCalled();
});

it('completes once although more digits follow', async () => {
  const { input, onComplete } = renderCodeBoxes();

  await userEvent.type(input, '01234567');

  expect(onComplete.mock.calls).toEqual([['012345']]);
});

it('takes the code from a pasted message', async () => {
  const { input, onComplete } = renderCodeBoxes();

  await userEvent.paste(input, '123 456 is your Vaiven code. It expires in 10 minutes.');

  expect(onComplete).toHaveBeenCalledWith('123456');
});
