// SCAFFOLD (ui)
import type { SharingDevice } from '@/device/sharing';

export const phoneSharing: SharingDevice = {};
