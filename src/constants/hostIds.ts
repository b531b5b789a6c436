// Android's widget ids are positive, so negative ids identify the surfaces that are not app widgets.
export const NOTIFICATION_HOST_ID = -1;
export const LAUNCHER_HOST_ID = -2;
