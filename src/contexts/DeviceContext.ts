import type { Device } from '../services/device/types';
import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('DeviceContext');
