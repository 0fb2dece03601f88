import { useState } from 'react';
import { View } from 'react-native';

import { PAGE } from '../../src/domain/report/pageLayout.js';
import { getPrintedHtml } from './printer.js';

const PAGE_WIDTH_PX = (PAGE.width * 96) / 72;
const FRAME_STYLE = { flex: 1, border: 0 };

/** Shows the fake printer's HTML as one long page, scaled to the view's width. */
export function FakePdfView({ uri, style }) {
  const [width, setWidth] = useState(PAGE_WIDTH_PX);
  const pageStyle = `<style>
    body {
      contain: paint;
      zoom: ${width / PAGE_WIDTH_PX};
      min-height: ${PAGE.height}pt;
      padding: ${PAGE.margin}pt;
      background: white;
    }
  </style>`;

  return (
    <View
      testID="pdf-view"
      style={style}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <iframe
        title="Report preview"
        srcDoc={getPrintedHtml(uri) + pageStyle}
        style={FRAME_STYLE}
      />
    </View>
  );
}
