import { render, screen, userEvent } from '@testing-library/react-native';

import { RevealStylePicker } from './RevealStylePicker';

describe('RevealStylePicker', () => {
  it('checks the chosen one of six styles and names it in the label', async () => {
    await render(<RevealStylePicker label="Reveal style" value="frost" onChange={jest.fn()} />);
    expect(screen.getAllByRole('radio')).toHaveLength(6);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Frost');
    expect(screen.getByText('Reveal style · Frost')).toBeOnTheScreen();
  });

  it('reports the tapped style', async () => {
    const onChange = jest.fn();
    await render(<RevealStylePicker label="Reveal style" value="frost" onChange={onChange} />);
    await userEvent.press(screen.getByRole('radio', { name: 'Northern lights' }));
    expect(onChange).toHaveBeenCalledWith('northernLights');
  });
});
