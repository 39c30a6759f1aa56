import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from '@/components/form/FormScrollView';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** Opens the keyboard for a 20 pt input at `inputY`, with 100 to 400 pt of the form in view. */
function showKeyboard(inputY: number) {
  scrollTo.mockClear();
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputY, 200, 20),
  });
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 100 } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

it('scrolls to an input that the keyboard covers', () => {
  showKeyboard(600);

  expect(scrollTo).toHaveBeenCalledWith({ y: 360 });
});

it('stays in place for an input that is still in view', () => {
  showKeyboard(200);

  expect(scrollTo).not.toHaveBeenCalled();
});
