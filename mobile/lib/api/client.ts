import { device } from '../sync/device';

export const { api } = device;
