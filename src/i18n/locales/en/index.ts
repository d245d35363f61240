import device from './device.json';
import notification from './notification.json';

export const en = { device, notification };
