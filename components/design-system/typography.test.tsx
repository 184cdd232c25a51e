import { render, screen } from '@testing-library/react-native';

import { Typography } from './typography';

it.each(['₺4,500.00', '-₺1.234.567,89', '+CHF\u00a01,250.00', '10,000\u00a0m²'])(
  'fits the amount %s on one line',
  (text) => {
    render(<Typography>{text}</Typography>);

    expect(screen.root.props).toMatchObject({ numberOfLines: 1, adjustsFontSizeToFit: true });
  },
);

it('wraps a sentence that contains an amount', () => {
  render(<Typography>Owes you ₺4,500.00</Typography>);

  expect(screen.root.props.numberOfLines).toBeUndefined();
});
