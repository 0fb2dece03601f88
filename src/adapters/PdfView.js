import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** Pdf applies its style to two nested views, so style goes on a view around it. */
export function PdfView({ uri, style, onError }) {
  return (
    <View style={style}>
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        style={styles.pdf}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
