import { NavigationContext, StackActions } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fonts } from '../../styles';
import { Markdown } from './Markdown';

const listTexts = () =>
  screen
    .getAllByText(/./)
    .map(element => [element.props.children].flat().join(''));

test.each([
  'Glucose <60 or >300',
  '2*3 or 4*5',
  '2**3 or 4**5',
  'mg*kg and mL*kg',
  '~5 to~10~ min',
  '>90 kg',
  '> 90 kg',
  '>= 5',
  '> ½ full',
  '-5 degrees',
  '<b>bold</b> &amp; <script>x()</script>',
  '[max]: 10',
  '[0.1](0.2)',
  '![alt](https://example.com/a.png)',
])('shows %p as typed', source => {
  render(<Markdown source={source} />);
  expect(screen.getByText(source)).toBeOnTheScreen();
});

test.each(['- >90 kg', '> Halve the dose\n>90 kg', '> >90 kg'])(
  'keeps the comparison sign in %p',
  source => {
    render(<Markdown source={source} />);
    expect(screen.getByText(/>90 kg/)).toBeOnTheScreen();
  },
);

test('draws emphasis inside bold text in the bold italic face', () => {
  render(<Markdown source="Give **60 mg, *once* only**" />);
  expect(screen.getByText('once')).toHaveStyle({
    fontFamily: fonts.boldItalic,
  });
});

test('keeps the numbers typed in a list', () => {
  render(<Markdown source={'5. Shock\n7. Resume'} />);
  expect(listTexts()).toEqual(['5.', 'Shock', '7.', 'Resume']);
});

test('numbers a list whose items are all typed as 1', () => {
  render(<Markdown source={'1. Shock\n1. Resume'} />);
  expect(listTexts()).toEqual(['1.', 'Shock', '2.', 'Resume']);
});

test('draws every cell of a table', () => {
  render(<Markdown source={'| Gas | Alarm |\n|---|---|\n| O₂ | <19.5% |'} />);
  expect(listTexts()).toEqual(['Gas', 'Alarm', 'O₂', '<19.5%']);
});

test('keeps a table cell that has no column', () => {
  render(
    <Markdown
      source={'| Drug | Dose |\n|---|---|\n| Atropine | 1 mg | max 3 mg |'}
    />,
  );
  expect(screen.getByText(/max 3 mg/)).toBeOnTheScreen();
});

test('labels each value of a table that is too wide for its frame', () => {
  render(<Markdown source={'| Gas | Alarm |\n|---|---|\n| O₂ | <19.5% |'} />);
  fireEvent(screen.getByText('Gas'), 'layout', {
    nativeEvent: { layout: { width: 100 } },
  });
  expect(listTexts()).toEqual(['Gas', 'O₂', 'Alarm', '<19.5%']);
});

test('places children between the text and its closing warnings', () => {
  render(
    <Markdown source={'Give:\n\n> Watch breathing'}>
      <Text>Midazolam</Text>
    </Markdown>,
  );
  expect(listTexts()).toEqual(['Give:', 'Midazolam', 'Watch breathing']);
});

test('an item link opens that item', () => {
  const navigation = { dispatch: jest.fn() };
  render(
    <NavigationContext value={navigation}>
      <Markdown source="See [Eclampsia](item:42)." />
    </NavigationContext>,
  );
  fireEvent.press(screen.getByRole('link', { name: 'Eclampsia' }));
  expect(navigation.dispatch).toHaveBeenCalledWith(
    StackActions.push('ContentDetail', { id: '42' }),
  );
});
