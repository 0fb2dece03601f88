import { renderAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PdfView } from '../../../src/adapters/PdfView.js';

const STYLE = { margin: 16 };

jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));

test('the margin applies once, although the library repeats its style', async () => {
  await renderAsync(<PdfView uri="file:///report.pdf" style={STYLE} />);

  const margins = screen.root
    .findAll(({ type }) => typeof type === 'string')
    .map(view => StyleSheet.flatten(view.props.style).margin);

  expect(margins).toEqual([STYLE.margin, undefined, undefined]);
});
