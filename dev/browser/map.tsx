// SCAFFOLD (geo)
import type { MapDevice } from '@/device/map';

export const browserMap: MapDevice = {};
