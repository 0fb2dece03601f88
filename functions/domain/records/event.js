import { readRecord } from './record.js';

/** An alert. The certificate's fields are copies from when it was raised. */
export const EVENT_DEFAULTS = {
  // Derived from the certificate and its event count, so a retry repeats none.
  id: null,
  // The id of the certificate record.
  certificateId: null,
  // A key of ALERT_TYPES, or a type that is newer than this code.
  type: null,
  // When it was raised. The events of one check are 1 ms apart, most urgent last.
  createdAt: null,
  // The ids of the incidents that it opens, or that recovered or renewed closes.
  // Empty in release 1.0.0.
  incidentIds: [],
  // The codes of those incidents.
  incidentCodes: [],
  // Whether the user has marked it read.
  read: false,
  // The phones that displayed it and could not record that in their storage.
  notifiedDeviceIds: [],
  // A sentence that names the endpoint.
  message: '',
  // A few words, for a row that shows the endpoint beside them.
  summary: '',
  // How to fix it.
  hint: null,
  // The certificate's host.
  host: '',
  // The certificate's port.
  port: 443,
  // The certificate's connectHost.
  connectHost: null,
  // The certificate's label.
  label: null,
  // The certificate's failureReason; for invalid, that of the new incidents.
  failureReason: 'none',
  // The SHA-256 of the leaf that it is about.
  sha256: null,
  // The certificate's leafName.
  leafName: null,
  // The certificate's expiresAt.
  expiresAt: null,
  // The whole days from createdAt to expiresAt.
  daysLeft: null,
  // The reminder day of an expiryReminder; 0 for expiryDay.
  threshold: null,
};

export function readEvent(storedEvent) {
  return readRecord(EVENT_DEFAULTS, storedEvent);
}
