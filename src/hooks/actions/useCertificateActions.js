import { useMemo } from 'react';

import { queueEdit } from '../../application/sync/queueEdit.js';
import { storeCheckResult } from '../../application/sync/storeResults.js';
import {
  flushConflictingEdits,
  flushEdits,
  syncData,
} from '../../application/sync/syncData.js';
import { useServices } from '../useServices.js';

export function useCertificateActions() {
  const services = useServices();
  return useMemo(() => {
    /** Calls a function that returns a check response, and stores that. */
    async function callAndStore(functionName, request) {
      await flushEdits(services);
      try {
        const response = await services.api.callFunction(functionName, request);
        await storeCheckResult(services, response);
        return response;
      } catch (error) {
        // The backend may have stored a check whose response was lost.
        syncData(services);
        throw error;
      }
    }

    return {
      addCertificate: request => callAndStore('addCertificate', request),
      async updateEndpoint(certificateId, endpoint) {
        // Queued acceptedFindings would hide a fault of the new endpoint.
        await flushConflictingEdits(services, 'updateCertificates');
        return callAndStore('updateEndpoint', { certificateId, ...endpoint });
      },
      checkNow: certificateId => callAndStore('checkNow', { certificateId }),
      markRenewed: (certificateId, { isAnotherRenewal }) =>
        callAndStore('markRenewed', { certificateId, isAnotherRenewal }),
      cancelRenewalWatch: certificateId =>
        callAndStore('cancelRenewalWatch', { certificateId }),
      recheckRenewal: certificateId =>
        callAndStore('recheckRenewal', { certificateId }),
      updateCertificates: (certificateIds, changes) =>
        queueEdit(services, 'updateCertificates', {
          certificateIds,
          ...changes,
        }),
      deleteCertificates: certificateIds =>
        queueEdit(services, 'deleteCertificates', { certificateIds }),
    };
  }, [services]);
}
