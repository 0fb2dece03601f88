import { formatEndpoint } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { DeleteCertificatesDialog } from '../../components/certificates/DeleteCertificatesDialog.js';
import { EndpointText } from '../../components/certificates/EndpointText.js';
import { AppText } from '../../components/ui/AppText.js';
import { BottomSheet } from '../../components/ui/BottomSheet.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { LabelSheet } from './LabelSheet.js';

/** The width of the back and menu buttons with their margins. */
const HEADER_BUTTONS_WIDTH = 136;

function HeaderTitle({ host, port }) {
  // A native header does not shrink a custom title.
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  return (
    <AppText
      variant="header"
      accessibilityRole="header"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={1.3}
      style={{ maxWidth }}
    >
      <EndpointText host={host} port={port} />
    </AppText>
  );
}

/** Sets the native header, and renders the menu that it opens. */
export function DetailsHeader({ certificateView }) {
  const navigation = useNavigation();
  const copyText = useCopyText();
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);
  const { host, port, label } = certificateView;
  const endpoint = formatEndpoint(certificateView);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <HeaderTitle host={host} port={port} />,
      headerRight: () => (
        <IconButton
          icon="dots-vertical"
          label="More actions"
          tone="text"
          onPress={() => setOverlayName('menu')}
        />
      ),
    });
    // The screen outlives a certificate that is deleted while it is open.
    return () =>
      navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
  }, [navigation, host, port]);

  return (
    <>
      <BottomSheet
        isVisible={overlayName === 'menu'}
        title={endpoint}
        onDismiss={closeOverlay}
      >
        <ListRow
          icon="tag-outline"
          title={label ? 'Edit label' : 'Add a label'}
          onPress={() => setOverlayName('label')}
        />
        <ListRow
          icon="content-copy"
          title="Copy address"
          onPress={() => {
            closeOverlay();
            copyText('Address', endpoint);
          }}
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete certificate"
          titleTone="danger"
          onPress={() => setOverlayName('delete')}
        />
      </BottomSheet>
      <LabelSheet
        isVisible={overlayName === 'label'}
        certificateView={certificateView}
        onDismiss={closeOverlay}
      />
      <DeleteCertificatesDialog
        isVisible={overlayName === 'delete'}
        certificateViews={[certificateView]}
        onDeleted={() => navigation.goBack()}
        onDismiss={closeOverlay}
      />
    </>
  );
}
