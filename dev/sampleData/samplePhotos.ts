import { base64 } from '@scure/base';

import encodedPhotos from './samplePhotos.base64.json';

export const GREEN_DOOR_JPEG = base64.decode(encodedPhotos.greenDoor);
export const RED_DOOR_JPEG = base64.decode(encodedPhotos.redDoor);
