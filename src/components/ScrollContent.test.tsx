import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView, View} from 'react-native';
import {renderComponent} from '../../jest/renderComponent';
import {TextField} from './form/TextField';
import {ScrollContent} from './ScrollContent';

function shrinkViewportWithFocusedField(top: number, viewportHeight: number) {
  View.prototype.measureLayout.mockImplementation((_ancestor, callback) => callback(0, top, 300, 100));
  ScrollView.prototype.scrollTo.mockClear();
  renderComponent(
    <ScrollContent>
      <TextField label="Note" value="" onChangeText={jest.fn()} />
    </ScrollContent>,
  );
  fireEvent(screen.getByLabelText('Note'), 'focus');
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {nativeEvent: {layout: {height: viewportHeight}}});
}

it('scrolls to a focused field that the keyboard covers', () => {
  shrinkViewportWithFocusedField(500, 400);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 216});
});

it('does not scroll when the focused field stays visible', () => {
  shrinkViewportWithFocusedField(100, 400);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
