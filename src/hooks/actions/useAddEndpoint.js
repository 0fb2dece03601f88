import { describeProblems, formatShortEndpoint } from '@certleaf/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { isFaultStatus } from '../../domain/certificates/certificateText.js';
import { useEntitlements } from '../data/useEntitlements.js';
import { useSnackbar } from '../ui/useSnackbar.js';
import { useCertificateActions } from './useCertificateActions.js';

/**
 * Returns addEndpoint(request, {hasSlot}), which calls addCertificate, reports the
 * first check in the snackbar and resolves to the response. Without a free slot
 * it opens the Store and resolves to null. hasSlot says that an earlier attempt
 * of request has taken one.
 */
export function useAddEndpoint() {
  const navigation = useNavigation();
  const { addCertificate } = useCertificateActions();
  const { freeSlotCount } = useEntitlements();
  const { showMessage } = useSnackbar();

  function openStore(endpoint) {
    const host = formatShortEndpoint(endpoint);
    navigation.navigate('Store', { reason: 'slotLimit', host });
    return null;
  }

  function showResult(certificate) {
    const endpoint = formatShortEndpoint(certificate);
    if (!isFaultStatus(certificate.status)) {
      showMessage(`Now watching ${endpoint}`);
      return;
    }
    const [problem] = describeProblems(certificate);
    showMessage(
      `Added ${endpoint}, but it has a problem: ${problem.shortTitle}.`,
      {
        label: 'View',
        onPress: () =>
          navigation.dispatch(
            StackActions.push('Details', { certificateId: certificate.id }),
          ),
      },
    );
  }

  return async function addEndpoint(request, { hasSlot = false } = {}) {
    if (freeSlotCount === 0 && !hasSlot) {
      return openStore(request);
    }
    try {
      const response = await addCertificate(request);
      showResult(response.certificate);
      return response;
    } catch (error) {
      if (error.reason === 'slotLimit') {
        return openStore(request);
      }
      throw error;
    }
  };
}
