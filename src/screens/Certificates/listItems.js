import { groupItems } from '@certleaf/domain';

import {
  formatIssuerName,
  getIssuerKey,
} from '../../domain/certificates/issuers.js';

function createRowItems(certificateViews) {
  return certificateViews.map((certificateView, index) => ({
    type: 'row',
    key: certificateView.id,
    certificateView,
    isFirst: index === 0,
    isLast: index === certificateViews.length - 1,
  }));
}

function createHeaderItem(certificateViews) {
  const [firstView] = certificateViews;
  return {
    type: 'header',
    key: `issuer:${getIssuerKey(firstView)}`,
    issuerName: formatIssuerName(firstView.issuer ?? 'Issuer not known yet'),
    rowCount: certificateViews.length,
  };
}

/** Returns the flat items of the virtualized list: rows, and a header per issuer. */
export function createListItems(certificateViews, isGroupedByIssuer) {
  if (!isGroupedByIssuer) {
    return createRowItems(certificateViews);
  }
  return groupItems(certificateViews, getIssuerKey).flatMap(group => [
    createHeaderItem(group),
    ...createRowItems(group),
  ]);
}
