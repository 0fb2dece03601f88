// What a sync has to tell the user. A notice is stored until it is dismissed.

export const DELETION_NOTICE_KEY = 'sync/isDeletionNoticeShown';

export function showDeletionNotice({ localStore }) {
  return localStore.setCachedValue(DELETION_NOTICE_KEY, true);
}

export function dismissDeletionNotice({ localStore }) {
  return localStore.setCachedValue(DELETION_NOTICE_KEY, false);
}

export function dismissRejectedEdit({ localStore }, rejectedEdit) {
  return localStore.updateData(data => ({
    ...data,
    rejectedEdits: data.rejectedEdits.filter(edit => edit !== rejectedEdit),
  }));
}
