import { appearance } from './appearance';
import { backup } from './backup';
import { codes } from './codes';
import { categories, common, format, validation } from './common';
import { companions } from './companions';
import { contacts } from './contacts';
import { deleteAll } from './deleteAll';
import { device } from './device';
import { importing } from './importing';
import { lock } from './lock';
import { passes } from './passes';
import { photos } from './photos';
import { placeDetail } from './placeDetail';
import { placeForm } from './placeForm';
import { places } from './places';
import { privacy } from './privacy';
import { reminders } from './reminders';
import { settings } from './settings';
import { sync } from './sync';
import { upgrade } from './upgrade';

export const en = {
  appearance,
  backup,
  categories,
  codes,
  common,
  companions,
  contacts,
  deleteAll,
  device,
  format,
  importing,
  lock,
  passes,
  photos,
  placeDetail,
  placeForm,
  places,
  privacy,
  reminders,
  settings,
  sync,
  upgrade,
  validation,
};
