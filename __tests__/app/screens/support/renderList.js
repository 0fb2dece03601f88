import { screen } from '@testing-library/react-native';

import { buildCertificate } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { enterText, pressLabel } from './userActions.js';

export const ROW_LABEL_PATTERN = /^(\w+)\.example\.org:443,/;

/** Renders the rows shop (expiring), blog and api. fieldsByName changes them. */
export function renderList(fieldsByName = {}, settings = {}) {
  const buildRow = (name, fields) =>
    buildCertificate({
      host: `${name}.example.org`,
      ...fields,
      ...fieldsByName[name],
    });
  return renderApp({
    installation: { slotTotal: 8 },
    settings,
    certificates: [
      buildRow('api', { daysLeft: 80, issuer: 'DigiCert' }),
      buildRow('blog', { daysLeft: 50, label: 'Client A' }),
      buildRow('shop', { daysLeft: 5 }),
    ],
  });
}

/** Returns the first DNS label of each row, in display order. */
export function getRowNames() {
  return screen
    .queryAllByLabelText(ROW_LABEL_PATTERN)
    .map(row => ROW_LABEL_PATTERN.exec(row.props.accessibilityLabel)[1]);
}

export function getRow(name) {
  return screen.getByLabelText(new RegExp(`^${name}\\.example`));
}

export function enterSearchText(text) {
  return enterText(/^Search domain/, text);
}

export async function chooseOption(chipLabel, optionLabel) {
  await pressLabel(chipLabel);
  await pressLabel(optionLabel);
}

/** Returns fieldName of the backend's certificates: api, blog and shop. */
export function getSavedValues({ backend }, fieldName) {
  return backend.records.certificates.map(record => record[fieldName]);
}
