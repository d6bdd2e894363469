import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PdfView } from './PdfView';

const mockSetPage = jest.fn();

jest.mock('react-native-pdf', () => {
  const { View } = require('react-native');
  return ({ ref, ...props }) => {
    ref.current = { setPage: mockSetPage };
    return <View testID="pdf" {...props} />;
  };
});

test('jumps to a page that was requested during the load', () => {
  const ref = createRef();
  render(<PdfView ref={ref} uri="file:///a" />);
  ref.current.setPage(212);
  mockSetPage.mockClear();

  fireEvent(screen.getByTestId('pdf'), 'loadComplete');

  expect(mockSetPage.mock.calls).toEqual([[212]]);
});

test('keeps the first page prop when initialPage changes', () => {
  render(<PdfView uri="file:///a" initialPage={3} />);

  screen.rerender(<PdfView uri="file:///a" initialPage={9} />);

  expect(screen.getByTestId('pdf')).toHaveProp('page', 3);
});
