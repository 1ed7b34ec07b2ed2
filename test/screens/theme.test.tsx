import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '~/common/palette';
import { Text, ThemeProvider } from '~/common/ui';

test.each(['light', 'dark'])('text uses the %s palette', async colorScheme => {
  useColorScheme.mockReturnValue(colorScheme);

  render(<Text>Label</Text>, { wrapper: ThemeProvider });

  expect(await screen.findByText('Label')).toHaveStyle({
    color: PALETTES[colorScheme].ink
  });
});

test('text mounted before the scheme change event keeps the provider theme', async () => {
  let mountLateText;
  function Content() {
    const [isLate, setIsLate] = useState(false);
    mountLateText = () => setIsLate(true);
    return isLate ? <Text key="late">Late</Text> : <Text>Early</Text>;
  }
  useColorScheme.mockReturnValue('light');
  render(<Content />, { wrapper: ThemeProvider });
  await screen.findByText('Early');

  useColorScheme.mockReturnValue('dark');
  act(() => mountLateText());

  expect(screen.getByText('Late')).toHaveStyle({ color: PALETTES.light.ink });
});
