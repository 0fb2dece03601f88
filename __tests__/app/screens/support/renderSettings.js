import { renderApp } from '../../support/renderApp.js';

export function renderSettings(options) {
  return renderApp({ route: { name: 'Settings' }, ...options });
}
