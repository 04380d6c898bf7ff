import type { IconName } from '@/components/ui';
import type { DeviceResponse } from '@/lib/api/generated/models';

import { DEVICE_TYPES } from './device-appearance';

// The first match wins, so "Doorbell camera" is a doorbell and "Garage light" is a light.
const ICONS_BY_NAME: readonly [RegExp, IconName][] = [
  [/doorbell/i, 'doorbell-video'],
  [/camera|cam\b|arlo/i, 'cctv'],
  [/plug|outlet|socket/i, 'power-socket-us'],
  [/light|lamp|bulb|\bhue\b|lifx/i, 'lightbulb-outline'],
  [/speaker|soundbar|sonos|homepod|\becho\b/i, 'speaker'],
  [/thermostat|ecobee/i, 'thermostat'],
  [/vacuum|roomba/i, 'robot-vacuum'],
  [/garage door/i, 'garage-variant'],
  [/\block\b/i, 'lock-outline'],
  [/sensor/i, 'motion-sensor'],
  [/watch/i, 'watch'],
  [/printer|laserjet|officejet|deskjet|epson/i, 'printer-outline'],
  [/\bnas\b|diskstation/i, 'nas'],
];

/** "Smart home" and "Other" cover many kinds of device, so the name selects their icon. */
export function getDeviceIcon({ type, name }: Pick<DeviceResponse, 'type' | 'name'>): IconName {
  const isBroadType = type === 'iot' || type === 'other';
  const match = isBroadType ? ICONS_BY_NAME.find(([pattern]) => pattern.test(name)) : undefined;
  return match?.[1] ?? DEVICE_TYPES[type].icon;
}
