// What a sync has to tell the user. A notice is stored until it is dismissed.

export const DELETION_NOTICE_KEY = 'sync/isDeletionNoticeShown';

export const DELETION_NOTICE = {
  title: 'Your setup was moved or deleted',
  message:
    'Its recovery code was entered on another phone, or its cloud data was deleted. This phone gets no more alerts for it.',
};

/** The notice replaces every displayed notification, because the app may be closed. */
export async function showDeletionNotice({ clock, localStore, notifications }) {
  await localStore.setCachedValue(DELETION_NOTICE_KEY, true);
  await notifications.cancelDisplayedNotifications();
  if ((await notifications.getPermissionStatus()) === 'granted') {
    await notifications.displayNotification({
      id: `deletion-${clock.getNowMs()}`,
      title: DELETION_NOTICE.title,
      body: DELETION_NOTICE.message,
      isSilent: false,
      certificateId: null,
    });
  }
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
