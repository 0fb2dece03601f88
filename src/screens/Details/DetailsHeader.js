import { formatEndpoint, formatHostPort } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { DeleteCertificatesDialog } from '../../components/certificates/DeleteCertificatesDialog.js';
import { BottomSheet } from '../../components/ui/BottomSheet.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useCopyText } from '../../hooks/actions/useCopyText.js';
import { HeaderTitle } from './HeaderTitle.js';

/** Sets the native header, and renders the menu that it opens. */
export function DetailsHeader({ certificateView }) {
  const navigation = useNavigation();
  const copyText = useCopyText();
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);
  const { id: certificateId, host, port, connectHost } = certificateView;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <HeaderTitle host={host} port={port} connectHost={connectHost} />
      ),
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
  }, [navigation, host, port, connectHost]);

  return (
    <>
      <BottomSheet
        isVisible={overlayName === 'menu'}
        title={formatEndpoint(certificateView)}
        onDismiss={closeOverlay}
      >
        <ListRow
          icon="pencil-outline"
          title="Edit certificate"
          subtitle="Domain, port, label and tags"
          onPress={() => {
            closeOverlay();
            navigation.navigate('EditCertificate', { certificateId });
          }}
        />
        <ListRow
          icon="content-copy"
          title="Copy address"
          onPress={() => {
            closeOverlay();
            copyText('Address', formatHostPort(certificateView));
          }}
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete certificate"
          titleTone="danger"
          onPress={() => setOverlayName('delete')}
        />
      </BottomSheet>
      <DeleteCertificatesDialog
        isVisible={overlayName === 'delete'}
        certificateViews={[certificateView]}
        onDeleted={() => navigation.goBack()}
        onDismiss={closeOverlay}
      />
    </>
  );
}
