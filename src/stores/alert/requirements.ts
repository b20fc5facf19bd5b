import type { AlertController, AlertDependencies, AlertRequirements } from './types';

type AlertServices = AlertDependencies['services'];

/** A location check that fails reads as no location, which leaves the alert to the timetable. */
export async function readRequirements(services: AlertServices): Promise<AlertRequirements> {
  const [settings, locationPermission, isLocationEnabled] = await Promise.all([
    services.notifications.getSettings(),
    services.permissions.getLocationPermission().catch(() => 'blocked' as const),
    services.location.isEnabled().catch(() => false),
  ]);
  return {
    notificationPermission: settings.permission,
    canScheduleExactly: settings.canScheduleExactly,
    locationPermission,
    isLocationEnabled,
  };
}

export async function requestNotifications({ notifications }: AlertServices): Promise<boolean> {
  return (await notifications.requestPermission()).permission === 'granted';
}

async function fixNotifications(services: AlertServices) {
  const { permission } = await services.notifications.getSettings();
  await (permission === 'blocked'
    ? services.notifications.openSettings()
    : requestNotifications(services));
}

async function fixLocation({ location, permissions }: AlertServices) {
  const permission = await permissions.getLocationPermission();
  if (permission === 'background' || !(await location.isEnabled())) {
    await location.openSettings();
    return;
  }
  const newPermission = await permissions.requestBackgroundLocationPermission();
  // Once the rider has answered, the system may show no dialog, and only its settings can help.
  if (permission !== 'requestable' && newPermission === permission) {
    await permissions.openAppSettings();
  }
}

export function requestRequirement(
  services: AlertServices,
  requirement: Parameters<AlertController['fixRequirement']>[0],
): Promise<void> {
  switch (requirement) {
    case 'notifications':
      return fixNotifications(services);
    case 'exactAlarms':
      return services.notifications.openExactAlarmSettings();
    case 'location':
      return fixLocation(services);
  }
}
