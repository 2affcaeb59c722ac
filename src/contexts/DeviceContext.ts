import { requiredContext } from './requiredContext';
import type { Device } from '../services/device/types';

export const [DeviceContext, useDevice] = requiredContext<Device>('DeviceContext');
