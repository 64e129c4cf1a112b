// SCAFFOLD (ui)
import type { SharingDevice } from '@/device/sharing';

export const browserSharing: SharingDevice = {};
