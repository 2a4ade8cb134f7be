import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';

import { Scroll } from './Scroll';

test('on iOS alone, the keyboard scrolls the input it would cover into view', () => {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_within, answer) => answer(0, 400, 300, 52) });
  render(<Scroll />);
  const scroll = screen.UNSAFE_getByType(ScrollView);
  for (const height of [520, 260]) fireEvent(scroll, 'layout', { nativeEvent: { layout: { height } } });
  expect(scroll.instance.scrollTo.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[{ y: 240, animated: false }]] : [],
  );
});
