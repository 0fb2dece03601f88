import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

export function PdfView({ uri, style, onError }) {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      style={style}
      onError={onError}
    />
  );
}
